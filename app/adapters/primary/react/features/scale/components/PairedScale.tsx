import { Banner } from "@/app/adapters/primary/react/ui/Banner";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { FigureRow } from "@/app/adapters/primary/react/ui/FigureRow";
import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";
import { StackScreen } from "@/app/adapters/primary/react/ui/StackScreen";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { ScaleConnection } from "@/app/core/scale/ScaleConnection";

import { formatScaleName, formatScaleWeight, STATUS_LABELS } from "../scaleText";
import { useScaleState } from "../viewModels/useScaleConnection";
import { ScaleProblemBanner } from "./ScaleProblemBanner";

export function PairedScale({ connection, onForget }: { connection: ScaleConnection; onForget: () => void }) {
	return (
		<StackScreen title="Bluetooth scale">
			<ScaleStatusCard connection={connection} />
			<SectionHeading title="In the timer" />
			<ListGroup>
				<ListRow icon="scale-outline" title="Weigh the dose" subtitle="One tap takes it from the scale" />
				<ListRow
					icon="play-outline"
					title="Start with the pump"
					subtitle="Start timer tares the cup. Without a tap, the first drip starts the timer"
				/>
				<ListRow
					icon="stop-outline"
					title="Stop when the phone buzzes"
					subtitle="The timer ends by itself and fills in the yield and time"
				/>
			</ListGroup>
			<Button variant="dangerLink" label="Forget this scale" onPress={onForget} />
		</StackScreen>
	);
}

function ScaleStatusCard({ connection }: { connection: ScaleConnection }) {
	const { status, grams, batteryPercent } = useScaleState(connection);
	return (
		<>
			<Card aria-label="Your scale">
				<Text variant="heading">{formatScaleName(connection.peripheral)}</Text>
				<Text variant="detailStrong" tone={status === "connected" ? "balanced" : "crema"}>
					{STATUS_LABELS[status]}
				</Text>
				<FigureRow
					figures={[
						{ label: "Weight", value: grams === null ? "–" : formatScaleWeight(grams), unit: "g" },
						{ label: "Battery", value: batteryPercent ?? "–", unit: "%" },
					]}
				/>
				<Button
					variant="secondary"
					label="Tare"
					disabled={grams === null}
					onPress={() => connection.tare()}
				/>
			</Card>
			{status === "connecting" && (
				<Banner icon="power" text="Switch the scale on, and close its own app. It then connects by itself." />
			)}
			<ScaleProblemBanner status={status} />
		</>
	);
}

import { StyleSheet, View } from "react-native";

import { SharedPill } from "@/app/adapters/primary/react/features/sharing/components/SharedPill";
import { SyncStatusPill } from "@/app/adapters/primary/react/features/sync/components/SyncStatusPill";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import { FigureRow } from "@/app/adapters/primary/react/ui/FigureRow";
import { Pill } from "@/app/adapters/primary/react/ui/Pill";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { WrapRow } from "@/app/adapters/primary/react/ui/WrapRow";
import type { Shot } from "@/app/core/shots/shots.gateway";
import { combineSyncStatuses } from "@/app/core/sync/combineSyncStatuses";

import { buildShotFigures } from "../../buildShotFigures";
import { formatRating } from "../../formatRating";
import { getBagName } from "../../getBagName";
import { useShotSummary } from "../../viewModels/useShotSummary";

/** Holds a line's height while its text loads. */
const BLANK_LINE = "\u00a0";

export function ShotSummaryCard({ shot }: { shot: Shot }) {
	const { roaster, context, temperature } = useShotSummary(shot);
	const figures = buildShotFigures(shot);
	return (
		<Card aria-label="Shot summary">
			<View style={styles.header}>
				<Eyebrow>{roaster ?? BLANK_LINE}</Eyebrow>
				<Text role="heading" variant="title">
					{getBagName(shot)}
				</Text>
				<Text variant="detail" tone="soft">
					{context || BLANK_LINE}
				</Text>
			</View>
			<FigureRow figures={[figures.dose, figures.yield, figures.ratio, figures.time]} />
			<WrapRow>
				<Pill label={`Grind ${shot.grind}`} />
				{temperature && <Pill label={temperature} />}
				{shot.rating !== null && <Pill icon="star" tone="crema" label={formatRating(shot.rating)} />}
				<SyncStatusPill syncStatus={combineSyncStatuses(shot, shot.photo)} />
				<SharedPill shotId={shot.id} />
			</WrapRow>
		</Card>
	);
}

const styles = StyleSheet.create({
	header: { gap: 2 },
});

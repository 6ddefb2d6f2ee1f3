import { Platform } from "react-native";

import { Banner } from "@/app/adapters/primary/react/ui/Banner";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { EmptyState } from "@/app/adapters/primary/react/ui/EmptyState";
import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";
import { StackScreen } from "@/app/adapters/primary/react/ui/StackScreen";
import type { Peripheral } from "@/app/core/scale/bluetooth.gateway";

import { formatScaleName, SCALE_BRANDS } from "../scaleText";
import { useScaleScan } from "../viewModels/useScaleScan";
import { ScaleProblemBanner } from "./ScaleProblemBanner";

const LOCATION_HINT = Platform.OS === "android" ? " Before Android 12, Location must be on too." : "";
const NO_RESULTS_TEXT = `No scale found. Check that it is on, and that no other app or phone is connected to it.${LOCATION_HINT}`;

export function ScalePairing({ onPair }: { onPair: (scale: Peripheral) => void }) {
	const { isScanning, hasNoResults, problem, scales, startScan } = useScaleScan();
	const scanLabel = isScanning ? "Looking for scales…" : "Connect a scale";
	return (
		<StackScreen
			title="Bluetooth scale"
			footer={<Button label={scanLabel} isBusy={isScanning} onPress={startScan} />}
		>
			<EmptyState
				icon="bluetooth"
				title="Let your scale log the shot"
				message={`Switch on your ${SCALE_BRANDS} scale, and close its own app. Pucknote then fills in the yield and time, and tells you when to stop the pump.`}
			/>
			{problem && <ScaleProblemBanner status={problem} />}
			{hasNoResults && <Banner icon="search" text={NO_RESULTS_TEXT} />}
			{scales.length > 0 && (
				<>
					<SectionHeading title="Choose your scale" />
					<ListGroup>
						{scales.map((scale) => (
							<ListRow
								key={scale.id}
								icon="bluetooth"
								title={formatScaleName(scale)}
								onPress={() => onPair(scale)}
							/>
						))}
					</ListGroup>
				</>
			)}
		</StackScreen>
	);
}

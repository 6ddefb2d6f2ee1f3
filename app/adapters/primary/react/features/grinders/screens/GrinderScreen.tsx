import { CareCard } from "@/app/adapters/primary/react/features/care/components/CareCard";
import { EquipmentSummaryCard } from "@/app/adapters/primary/react/features/equipment/components/EquipmentSummaryCard";
import { DeletedRecordState } from "@/app/adapters/primary/react/features/records/components/DeletedRecordState";
import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";
import { IconButton } from "@/app/adapters/primary/react/ui/IconButton";
import { QueryState } from "@/app/adapters/primary/react/ui/QueryState";
import { StackScreen } from "@/app/adapters/primary/react/ui/StackScreen";

import { DialCard } from "../components/DialCard";
import { StepEffectCard } from "../components/StepEffectCard";
import { describeUsage } from "../grinderText";
import { useGrinder } from "../viewModels/useGrinder";

export function GrinderScreen({ route }: ScreenProps<"Grinder">) {
	const { query, editGrinder, editDial, setNotation } = useGrinder(route.params.grinderId);
	return (
		<StackScreen
			title="Grinder"
			trailing={query.data && <IconButton icon="create-outline" label="Edit grinder" onPress={editGrinder} />}
		>
			<QueryState query={query} errorTitle="This grinder couldn’t be loaded">
				{(detail) =>
					detail ? (
						<>
							<EquipmentSummaryCard
								item={detail.grinder}
								usageText={describeUsage(detail.grinder.shotCount, detail.groundGrams)}
							/>
							<StepEffectCard {...detail} />
							<DialCard {...detail} onSelectNotation={setNotation} onEdit={editDial} />
							<CareCard item={detail.grinder} />
						</>
					) : (
						<DeletedRecordState noun="grinder" />
					)
				}
			</QueryState>
		</StackScreen>
	);
}

import { DeletedRecordState } from "@/app/adapters/primary/react/features/records/components/DeletedRecordState";
import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";
import { IconButton } from "@/app/adapters/primary/react/ui/IconButton";
import { QueryState } from "@/app/adapters/primary/react/ui/QueryState";
import { StackScreen } from "@/app/adapters/primary/react/ui/StackScreen";

import { DialCard } from "../components/DialCard";
import { GrinderSummaryCard } from "../components/GrinderSummaryCard";
import { StepEffectCard } from "../components/StepEffectCard";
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
							<GrinderSummaryCard {...detail} />
							<StepEffectCard {...detail} />
							<DialCard {...detail} onSelectNotation={setNotation} onEdit={editDial} />
						</>
					) : (
						<DeletedRecordState noun="grinder" />
					)
				}
			</QueryState>
		</StackScreen>
	);
}

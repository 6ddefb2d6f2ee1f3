import { ShotList } from "@/app/adapters/primary/react/features/shots/components/list/ShotList";
import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";
import { EmptyState } from "@/app/adapters/primary/react/ui/EmptyState";
import { QueryState } from "@/app/adapters/primary/react/ui/QueryState";
import { StackScreen } from "@/app/adapters/primary/react/ui/StackScreen";

import { useSelectedShots } from "../viewModels/useSelectedShots";

export function InsightShotsScreen({ route }: ScreenProps<"InsightShots">) {
	const { title, subtitle, filter } = route.params;
	const { query, loadNextPage } = useSelectedShots(filter);
	return (
		<StackScreen title={title} subtitle={subtitle} isScrollable={false}>
			<QueryState query={query}>
				{(shots) =>
					shots.length > 0 ? (
						<ShotList shots={shots} filter={filter} onEndReached={loadNextPage} />
					) : (
						<EmptyState icon="cafe-outline" title="No shots in this period" />
					)
				}
			</QueryState>
		</StackScreen>
	);
}

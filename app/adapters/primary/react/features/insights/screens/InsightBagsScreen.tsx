import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useOpenScreen } from "@/app/adapters/primary/react/hooks/useOpenScreen";
import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";
import { EmptyState } from "@/app/adapters/primary/react/ui/EmptyState";
import { QueryState } from "@/app/adapters/primary/react/ui/QueryState";
import { RecyclingList } from "@/app/adapters/primary/react/ui/RecyclingList";
import { StackScreen } from "@/app/adapters/primary/react/ui/StackScreen";

import { SelectedBagRow } from "../components/SelectedBagRow";
import { useSelectedBags } from "../viewModels/useSelectedBags";

export function InsightBagsScreen({ route }: ScreenProps<"InsightBags">) {
	const { title, subtitle, filter, selection } = route.params;
	const { query, loadNextPage } = useSelectedBags({ filter, selection });
	const { openBag } = useOpenScreen();
	const { bottom } = useSafeAreaInsets();
	return (
		<StackScreen title={title} subtitle={subtitle} isScrollable={false}>
			<QueryState query={query}>
				{(bags) => (
					<RecyclingList
						data={bags}
						keyExtractor={(bag) => bag.id}
						renderItem={({ item }) => (
							<SelectedBagRow bag={item} selection={selection} onPress={() => openBag(item.id)} />
						)}
						ListEmptyComponent={<EmptyState icon="bag-outline" title="No bags to show" />}
						onEndReached={loadNextPage}
						showsVerticalScrollIndicator={false}
						contentContainerStyle={{ paddingBottom: bottom }}
					/>
				)}
			</QueryState>
		</StackScreen>
	);
}

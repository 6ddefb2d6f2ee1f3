import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";

import { FirstShotBanner } from "@/app/adapters/primary/react/features/firstRun/components/FirstShotBanner";
import { CoffeeAtHomeLine } from "@/app/adapters/primary/react/features/stock/components/CoffeeAtHomeLine";
import { FirstSyncGate } from "@/app/adapters/primary/react/features/sync/components/FirstSyncGate";
import { SyncBanner } from "@/app/adapters/primary/react/features/sync/components/SyncBanner";
import type { TabRoutes } from "@/app/adapters/primary/react/navigation/routes";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import type { Action } from "@/app/adapters/primary/react/ui/Button";
import { EmptyListView } from "@/app/adapters/primary/react/ui/EmptyListView";
import { EmptyState } from "@/app/adapters/primary/react/ui/EmptyState";
import { IconButton } from "@/app/adapters/primary/react/ui/IconButton";
import { QueryState } from "@/app/adapters/primary/react/ui/QueryState";
import { SearchField } from "@/app/adapters/primary/react/ui/SearchField";
import { SegmentedControl } from "@/app/adapters/primary/react/ui/SegmentedControl";
import { TabScreen } from "@/app/adapters/primary/react/ui/TabScreen";
import type { BagStatus } from "@/contract/bag";

import { BagList } from "../components/BagList";
import { BagSortButton } from "../components/BagSortButton";
import { useBagList } from "../viewModels/useBagList";

const EMPTY_SEGMENT_TEXTS = {
	open: { title: "No open bags", message: "Add a bag of coffee. It opens with its first shot." },
	unopened: {
		title: "No unopened bags",
		message: "A new bag waits here until you open it or pull its first shot.",
	},
	completed: { title: "No completed bags", message: "Finished bags stay here with their shots and recipes." },
};

const NO_MATCH_TEXTS = {
	title: "No matches here",
	message: "Try other words, or look under another status.",
};

export function BagsScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, "Bags">) {
	const stackNavigation = useStackNavigation();
	const selectStatus = (status: BagStatus) => navigation.setParams({ status });
	const { status, segments, query, loadNextPage, searchText, setSearchText, sortOrder, setSortOrder } =
		useBagList(route.params?.status, selectStatus);
	const isSearching = searchText !== null;

	function openBagForm() {
		// An active search could hide the new bag.
		setSearchText(null);
		stackNavigation.navigate("BagForm", {});
	}
	const addAction: Action = { label: "Add bag", icon: "add", onPress: openBagForm };

	return (
		<TabScreen
			title="Bags"
			footer={<SyncBanner />}
			isScrollable={false}
			addAction={query.data?.length ? addAction : undefined}
			trailing={
				<>
					<BagSortButton value={sortOrder} onChange={setSortOrder} />
					<IconButton
						icon={isSearching ? "close" : "search"}
						label={isSearching ? "Close search" : "Search"}
						onPress={() => setSearchText(isSearching ? null : "")}
					/>
				</>
			}
		>
			{isSearching && <SearchField autoFocus label="Search bags" onChangeText={setSearchText} />}
			{status !== "completed" && query.data?.[0]?.shotCount === 0 && <FirstShotBanner />}
			<SegmentedControl label="Bag status" options={segments} value={status} onChange={selectStatus} />
			{status !== "completed" && !isSearching && <CoffeeAtHomeLine />}
			<QueryState query={query} errorTitle="Your bags couldn’t be loaded">
				{(bags) =>
					bags.length > 0 ? (
						// The key resets the scroll position for each segment, order and search.
						<BagList
							key={`${status}:${sortOrder}:${searchText ?? ""}`}
							bags={bags}
							onEndReached={loadNextPage}
						/>
					) : (
						<EmptyListView>
							{searchText ? (
								<FirstSyncGate>
									<EmptyState icon="search" {...NO_MATCH_TEXTS} />
								</FirstSyncGate>
							) : (
								<FirstSyncGate action={addAction}>
									<EmptyState icon="bag-outline" {...EMPTY_SEGMENT_TEXTS[status]} action={addAction} />
								</FirstSyncGate>
							)}
						</EmptyListView>
					)
				}
			</QueryState>
		</TabScreen>
	);
}

import { useState } from "react";

import { SyncBanner } from "@/app/adapters/primary/react/features/sync/components/SyncBanner";
import { UpNextSection } from "@/app/adapters/primary/react/features/upNext/components/UpNextSection";
import { useIsUpNextPending } from "@/app/adapters/primary/react/features/upNext/viewModels/useUpNext";
import { useIsPainted } from "@/app/adapters/primary/react/hooks/useIsPainted";
import { useOpenScreen } from "@/app/adapters/primary/react/hooks/useOpenScreen";
import { EmptyListView } from "@/app/adapters/primary/react/ui/EmptyListView";
import { ErrorState } from "@/app/adapters/primary/react/ui/ErrorState";
import { IconButton } from "@/app/adapters/primary/react/ui/IconButton";
import { usePreloadSearchSheet } from "@/app/adapters/primary/react/ui/picker/SearchSheetProvider";
import { SearchField } from "@/app/adapters/primary/react/ui/SearchField";
import { TabScreen } from "@/app/adapters/primary/react/ui/TabScreen";
import { useHasLargeText } from "@/app/adapters/primary/react/ui/useHasLargeText";
import { TEXT_LIMITS } from "@/contract/limits";

import { ShotFormPreloader } from "../components/form/ShotFormPreloader";
import { DraftBanner } from "../components/list/DraftBanner";
import { NoMatchingShotsState } from "../components/list/NoMatchingShotsState";
import { NoShotsState } from "../components/list/NoShotsState";
import { ShotFilterChips } from "../components/list/ShotFilterChips";
import { ShotList } from "../components/list/ShotList";
import { useShotList } from "../viewModels/useShotList";

export function ShotsScreen() {
	const { openShotForm } = useOpenScreen();
	const { filter, isFiltered, updateFilter, setSearchQuery, clearFilter, shotsQuery, loadNextPage } =
		useShotList();
	const [isSearchOpen, setIsSearchOpen] = useState(false);
	const [chosenBagId, setChosenBagId] = useState<string | null>(null);
	const isJournalEmpty = shotsQuery.data?.length === 0 && !isFiltered;
	const isUpNextPending = useIsUpNextPending(chosenBagId);
	const isPainted = useIsPainted(shotsQuery.data !== undefined && !isUpNextPending);
	usePreloadSearchSheet(isPainted);
	// The first run and large text fill the screen's width, so a floating button would cover them.
	const hasHeaderButton = useHasLargeText() || isJournalEmpty;
	const hasFloatingButton = !hasHeaderButton && Boolean(shotsQuery.data ?? shotsQuery.error);
	const newShotAction = {
		label: "New shot",
		onPress: () => openShotForm({ preferredBagId: filter.bagId ?? chosenBagId ?? undefined }),
	};
	const filterChips = (
		<ShotFilterChips filter={filter} firstShot={shotsQuery.data?.[0]} onChange={updateFilter} />
	);

	function toggleSearch() {
		if (isSearchOpen) void setSearchQuery("");
		setIsSearchOpen(!isSearchOpen);
	}

	function showAllShots() {
		setIsSearchOpen(false);
		void clearFilter();
	}

	function renderShots() {
		const { data, error, refetch } = shotsQuery;
		if (!data && error) return <ErrorState title="Your shots couldn’t be loaded" onRetry={refetch} />;
		if (data?.length !== 0) {
			// Rows rendered before Up next would delay its queries, and then move down.
			const shots = isUpNextPending ? undefined : data;
			return (
				<ShotList
					shots={shots}
					filter={filter}
					header={shots && <UpNextSection chosenBagId={chosenBagId} onChooseBag={setChosenBagId} />}
					isHeaderHidden={isFiltered || isSearchOpen}
					filterChips={shots && filterChips}
					onEndReached={loadNextPage}
				/>
			);
		}
		return (
			<EmptyListView>
				{isJournalEmpty ? (
					<NoShotsState />
				) : (
					<NoMatchingShotsState filter={filter} onShowAll={showAllShots} />
				)}
			</EmptyListView>
		);
	}

	const searchButton = (
		<IconButton
			icon={isSearchOpen ? "close" : "search"}
			label={isSearchOpen ? "Close search" : "Search"}
			onPress={toggleSearch}
		/>
	);

	return (
		<TabScreen
			title="Shots"
			footer={<SyncBanner />}
			isScrollable={false}
			trailing={
				<>
					{!isJournalEmpty && searchButton}
					{hasHeaderButton && <IconButton icon="add" {...newShotAction} />}
				</>
			}
			floatingAction={hasFloatingButton ? newShotAction : undefined}
		>
			{isSearchOpen && !isJournalEmpty && (
				<SearchField
					autoFocus
					label="Search shots"
					placeholder="Bags, descriptors and notes"
					maxLength={TEXT_LIMITS.name}
					onChangeText={setSearchQuery}
				/>
			)}
			<DraftBanner />
			{isFiltered && !shotsQuery.data?.length && filterChips}
			{renderShots()}
			{isPainted && <ShotFormPreloader />}
		</TabScreen>
	);
}

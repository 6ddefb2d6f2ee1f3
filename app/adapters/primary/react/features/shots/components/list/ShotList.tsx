import { useScrollToTop } from "@react-navigation/native";
import type { FlashListRef, ListRenderItemInfo } from "@shopify/flash-list";
import { isSameDay } from "date-fns/isSameDay";
import { memo, type ReactNode, useCallback, useEffect, useMemo, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { useAuthorLabel } from "@/app/adapters/primary/react/features/team/viewModels/useAuthorLabel";
import {
	formatClockTime,
	formatDayAndTime,
	formatDayHeading,
	getCalendarDate,
} from "@/app/adapters/primary/react/format/dates";
import { useIsPainted } from "@/app/adapters/primary/react/hooks/useIsPainted";
import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import { sizes, spacing } from "@/app/adapters/primary/react/theme/layout";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import { LoadingState } from "@/app/adapters/primary/react/ui/LoadingState";
import { RecyclingList } from "@/app/adapters/primary/react/ui/RecyclingList";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";
import type { Shot, ShotFilter } from "@/app/core/shots/shots.gateway";

import { getBagName } from "../../getBagName";
import { ShotRow } from "../ShotRow";

/** Points rendered beyond each edge of the viewport. */
const DRAW_DISTANCE = 250;
/** Fills a phone's screen. With more data, a new filter would render every recycled row before its first paint. */
const FIRST_PAINT_ROW_COUNT = 7;

interface ShotListProps {
	/** Undefined while the first page loads, so that the list mounts during the wait. */
	shots: Shot[] | undefined;
	/** A change scrolls the list to its top. */
	filter: ShotFilter;
	/** Scrolls with the rows. */
	header?: ReactNode;
	/** Hiding `header` and showing it again take less time than unmounting and mounting it. */
	isHeaderHidden?: boolean;
	/** Shares a line with the first heading. */
	filterChips?: ReactNode;
	onEndReached: () => void;
}

/** Returns null unless `shot` is the first row of its local day or, in a search, of its group of matches. */
function getHeading(shot: Shot, previousShot: Shot | undefined, today: string): string | null {
	if (shot.excerpt) {
		if (shot.excerpt.table === previousShot?.excerpt?.table) return null;
		return shot.excerpt.table === "shots" ? "In descriptors and notes" : "From matching bags";
	}
	if (previousShot && isSameDay(previousShot.pulled_at, shot.pulled_at)) return null;
	return formatDayHeading(getCalendarDate(shot.pulled_at), today);
}

export function ShotList({
	shots,
	filter,
	header,
	isHeaderHidden,
	filterChips,
	onEndReached,
}: ShotListProps) {
	const today = useToday();
	const listRef = useRef<FlashListRef<Shot>>(null);
	// The key omits `searchQuery`, because a second render after each keystroke would delay the next one.
	const isFirstPagePainted = useIsPainted(
		shots !== undefined,
		[filter.bagId, filter.setupId, filter.authorId].join(),
	);
	useScrollToTop(listRef);
	useEffect(() => listRef.current?.scrollToTop(), [filter]);
	const renderItem = useCallback(
		({ item, index }: ListRenderItemInfo<Shot>) => (
			<ShotListItem
				shot={item}
				today={today}
				heading={index === 0 ? null : getHeading(item, shots?.[index - 1], today)}
			/>
		),
		[shots, today],
	);
	const firstRows = useMemo(() => shots?.slice(0, FIRST_PAINT_ROW_COUNT), [shots]);
	const firstHeading = shots?.[0] && getHeading(shots[0], undefined, today);

	return (
		<RecyclingList
			ref={listRef}
			testID="shot-list"
			data={isFirstPagePainted ? shots : firstRows}
			keyExtractor={(shot) => shot.id}
			renderItem={renderItem}
			drawDistance={isFirstPagePainted ? DRAW_DISTANCE : 0}
			ListHeaderComponent={
				<View testID="shot-list-header" style={styles.header}>
					<View style={isHeaderHidden && styles.hidden}>{header}</View>
					<View style={styles.filterRow}>
						{firstHeading && (
							<Eyebrow role="heading" tone="faint" style={styles.firstHeading}>
								{firstHeading}
							</Eyebrow>
						)}
						{filterChips}
					</View>
				</View>
			}
			ListEmptyComponent={LoadingState}
			onEndReached={isFirstPagePainted ? onEndReached : undefined}
			onEndReachedThreshold={2}
			// The default would insert a new shot above the visible area.
			maintainVisibleContentPosition={{ disabled: true }}
			onScrollBeginDrag={Keyboard.dismiss}
			keyboardShouldPersistTaps="handled"
			showsVerticalScrollIndicator={false}
			contentContainerStyle={styles.content}
		/>
	);
}

interface ShotListItemProps {
	shot: Shot;
	heading: string | null;
	today: string;
}

const ShotListItem = memo(function ShotListItem({ shot, heading, today }: ShotListItemProps) {
	const authorLabel = useAuthorLabel(shot.author_id);
	const time = shot.excerpt ? formatDayAndTime(shot.pulled_at, today) : formatClockTime(shot.pulled_at);
	const caption = [time, `grind ${shot.grind}`, shot.drink, authorLabel && `by ${authorLabel}`]
		.filter(Boolean)
		.join(" · ");
	return (
		<>
			{heading && <SectionHeading title={heading} style={styles.heading} />}
			<ShotRow shot={shot} title={getBagName(shot)} caption={caption} style={styles.row} />
		</>
	);
});

const styles = StyleSheet.create({
	content: { paddingBottom: sizes.floatingButtonClearance },
	header: { paddingBottom: spacing.gap },
	hidden: { display: "none" },
	// If both do not fit on one line, the heading stays next to its rows.
	filterRow: { flexDirection: "row", flexWrap: "wrap-reverse", alignItems: "center", gap: spacing.gap },
	firstHeading: { flexGrow: 1, paddingLeft: 2 },
	heading: { marginBottom: 10 },
	row: { marginBottom: spacing.gap },
});

import { useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { useRef } from "react";
import { Keyboard, StyleSheet } from "react-native";

import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { RecyclingList } from "@/app/adapters/primary/react/ui/RecyclingList";
import type { Bag } from "@/app/core/bags/bags.gateway";

import { BagRow } from "./BagRow";
import { RowSeparator } from "./RowSeparator";

export function BagList({ bags, onEndReached }: { bags: Bag[]; onEndReached: () => void }) {
	const today = useToday();
	const listRef = useRef<FlashListRef<Bag>>(null);
	useScrollToTop(listRef);
	return (
		<RecyclingList
			ref={listRef}
			data={bags}
			extraData={today}
			keyExtractor={(bag) => bag.id}
			renderItem={({ item }) => <BagRow bag={item} today={today} />}
			ItemSeparatorComponent={RowSeparator}
			onEndReached={onEndReached}
			onEndReachedThreshold={2}
			// By default a new first row is inserted above the viewport.
			maintainVisibleContentPosition={{ disabled: true }}
			keyboardShouldPersistTaps="handled"
			onScrollBeginDrag={Keyboard.dismiss}
			showsVerticalScrollIndicator={false}
			contentContainerStyle={styles.content}
		/>
	);
}

const styles = StyleSheet.create({
	content: { paddingBottom: spacing.margin },
});

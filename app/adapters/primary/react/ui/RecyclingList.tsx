import {
	FlashList,
	type FlashListProps,
	type FlashListRef,
	type ListRenderItemInfo,
} from "@shopify/flash-list";
import { createContext, type RefObject, use, useCallback, useRef } from "react";
import { type LayoutChangeEvent, View, type ViewProps } from "react-native";

import { ErrorListenerContext } from "./ErrorBoundary";
import { ListLayoutBoundary } from "./ListLayoutBoundary";
import { RowBoundary } from "./RowBoundary";

/** FlashList's default measures the first screen two rows at a time, with a render and a layout for each pair. */
const FIRST_SCREEN_BATCH = { initialDrawBatchSize: 16 };

const ListRefContext = createContext<RefObject<Pick<FlashListRef<unknown>, "getLayout"> | null>>({
	current: null,
});

/** FlashList throws on a layout event for a row that has been removed (Shopify/flash-list#2291). */
function ListCell({ index, onLayout, ...viewProps }: ViewProps & { index: number }) {
	const listRef = use(ListRefContext);

	function handleLayout(event: LayoutChangeEvent) {
		if (listRef.current?.getLayout(index)) onLayout?.(event);
	}

	return <View {...viewProps} onLayout={handleLayout} />;
}

type RecyclingListProps<Item> = FlashListProps<Item> & { ref?: RefObject<FlashListRef<Item> | null> };

/** A FlashList whose data can shrink at any time, and that survives a row that crashes. */
export function RecyclingList<Item>({ ref, renderItem, ...listProps }: RecyclingListProps<Item>) {
	const ownRef = useRef<FlashListRef<Item>>(null);
	const listRef = ref ?? ownRef;
	const onError = use(ErrorListenerContext);
	const renderRowBoundary = useCallback(
		(info: ListRenderItemInfo<Item>) => <RowBoundary item={info.item} renderRow={() => renderItem?.(info)} />,
		[renderItem],
	);
	return (
		<ListRefContext value={listRef}>
			<ListLayoutBoundary onError={onError}>
				<FlashList
					{...listProps}
					ref={listRef}
					renderItem={renderRowBoundary}
					CellRendererComponent={ListCell}
					overrideProps={FIRST_SCREEN_BATCH}
				/>
			</ListLayoutBoundary>
		</ListRefContext>
	);
}

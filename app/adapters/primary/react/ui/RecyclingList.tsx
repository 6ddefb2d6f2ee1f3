import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { createContext, type RefObject, use, useRef } from "react";
import { type LayoutChangeEvent, View, type ViewProps } from "react-native";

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

/** A FlashList whose data can shrink at any time. */
export function RecyclingList<Item>({ ref, ...listProps }: RecyclingListProps<Item>) {
	const ownRef = useRef<FlashListRef<Item>>(null);
	const listRef = ref ?? ownRef;
	return (
		<ListRefContext value={listRef}>
			<FlashList {...listProps} ref={listRef} CellRendererComponent={ListCell} />
		</ListRefContext>
	);
}

import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { NoteLink } from "./NoteLink";

const ROWS_PER_EXPANSION = 20;

interface ExpandableListProps<Item> {
	items: Item[];
	initialRowCount: number;
	renderItem: (item: Item, index: number) => ReactNode;
}

export function ExpandableList<Item>({ items, initialRowCount, renderItem }: ExpandableListProps<Item>) {
	const [rowCount, setRowCount] = useState(initialRowCount);
	const nextRowCount = Math.min(items.length, rowCount + ROWS_PER_EXPANSION);
	return (
		<View>
			{items.slice(0, rowCount).map(renderItem)}
			{nextRowCount > rowCount && (
				<NoteLink
					text={`Show ${nextRowCount - rowCount} more`}
					icon="chevron-down"
					onPress={() => setRowCount(nextRowCount)}
				/>
			)}
		</View>
	);
}

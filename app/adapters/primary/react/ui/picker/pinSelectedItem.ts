/** How many options the smallest phone shows below a picker's header and its "All" option. */
const VISIBLE_ITEM_COUNT = 4;

/**
 * Puts `selectedItem` first, unless it is visible without scrolling. `items` need not contain it. Scrolling to it
 * instead would load every page before it.
 */
export function pinSelectedItem<Item extends { id: string }>(
	items: Item[],
	selectedItem: Item | null | undefined,
): Item[] {
	if (!selectedItem) return items;
	const isVisible = items.slice(0, VISIBLE_ITEM_COUNT).some(({ id }) => id === selectedItem.id);
	return isVisible ? items : [selectedItem, ...items.filter(({ id }) => id !== selectedItem.id)];
}

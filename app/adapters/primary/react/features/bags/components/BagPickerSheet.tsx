import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import type { PickerOption } from "@/app/adapters/primary/react/ui/picker/picker.model";
import { PickerSheet } from "@/app/adapters/primary/react/ui/picker/PickerSheet";

import { describeBagOption } from "../bagText";
import { type BagPickerPurpose, PICKER_STATUSES, useBagPicker } from "../viewModels/useBagPicker";

interface BagPickerSheetProps {
	isOpen: boolean;
	onClose: () => void;
	selectedId: string | null | undefined;
	/** Null is "All bags", which only a filter offers. */
	onSelect: (bagId: string | null) => void;
	onOptionTouch?: (bagId: string | null) => void;
	purpose: BagPickerPurpose;
	onAdd?: () => void;
}

function getEmptyMessage(
	{ hasError, isJournalIncomplete, searchQuery }: ReturnType<typeof useBagPicker>,
	purpose: BagPickerPurpose,
): string {
	if (hasError) return "Your bags couldn’t be loaded. Close this and try again.";
	if (isJournalIncomplete) return "Your bags haven’t all been fetched yet.";
	const statusText = PICKER_STATUSES[purpose].join(" or ");
	return searchQuery ? `No ${statusText} bag matches your search.` : `You have no ${statusText} bags.`;
}

/** Runs no query while it is closed. */
export function BagPickerSheet(props: BagPickerSheetProps) {
	return props.isOpen ? <BagPicker {...props} /> : null;
}

function BagPicker({ onClose, selectedId, onSelect, onOptionTouch, purpose, onAdd }: BagPickerSheetProps) {
	const today = useToday();
	const isFilter = purpose === "filter";
	const picker = useBagPicker(purpose, selectedId);
	const search = { label: "Search bags", onChangeText: picker.setSearchQuery };

	const options: PickerOption<string | null>[] = picker.bags.map((bag) => ({
		value: bag.id,
		title: bag.name,
		subtitle: describeBagOption(bag, today),
		isSelected: bag.id === selectedId,
	}));
	if (isFilter && !picker.searchQuery && !picker.hasError) {
		options.unshift({ value: null, title: "All bags", isSelected: !selectedId });
	}

	return (
		<PickerSheet
			isOpen={!picker.isLoading}
			onClose={onClose}
			title={isFilter ? "Filter by bag" : "Choose a bag"}
			options={options}
			onSelect={onSelect}
			onOptionTouch={onOptionTouch}
			addAction={onAdd && { label: "Add bag", onPress: onAdd }}
			search={picker.isSearchable ? search : undefined}
			onEndReached={picker.loadNextPage}
			emptyMessage={getEmptyMessage(picker, purpose)}
		/>
	);
}

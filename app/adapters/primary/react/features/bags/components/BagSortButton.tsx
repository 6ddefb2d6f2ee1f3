import { memo, useState } from "react";

import { IconButton } from "@/app/adapters/primary/react/ui/IconButton";
import type { PickerOption } from "@/app/adapters/primary/react/ui/picker/picker.model";
import { PickerSheet } from "@/app/adapters/primary/react/ui/picker/PickerSheet";
import type { BagSortOrder } from "@/app/core/bags/bags.gateway";

const SORT_OPTIONS: PickerOption<BagSortOrder>[] = [
	{ value: "added", title: "Date added", subtitle: "Newest first" },
	{ value: "roastDate", title: "Roast date", subtitle: "Freshest first" },
	{ value: "rating", title: "Rating", subtitle: "Favourites first" },
	{ value: "lastUse", title: "Last use", subtitle: "Most recent first" },
];

export const BagSortButton = memo(function BagSortButton({
	value,
	onChange,
}: {
	value: BagSortOrder;
	onChange: (order: BagSortOrder) => void;
}) {
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	return (
		<>
			<IconButton
				icon="swap-vertical"
				label="Sort"
				tone={value === "added" ? "ink" : "crema"}
				onPress={() => setIsSheetOpen(true)}
			/>
			<PickerSheet
				isOpen={isSheetOpen}
				onClose={() => setIsSheetOpen(false)}
				title="Sort by"
				options={SORT_OPTIONS.map((option) => ({ ...option, isSelected: option.value === value }))}
				onSelect={onChange}
			/>
		</>
	);
});

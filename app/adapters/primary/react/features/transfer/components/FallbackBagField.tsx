import { useState } from "react";

import { BagPickerSheet } from "@/app/adapters/primary/react/features/bags/components/BagPickerSheet";
import { SelectField } from "@/app/adapters/primary/react/ui/SelectField";
import { formatCount } from "@/contract/counts";

import { useBagName } from "../viewModels/useBagName";

interface FallbackBagFieldProps {
	rowCount: number;
	/** Null puts the rows into a new bag. */
	bagId: string | null;
	onChange: (bagId: string | null) => void;
}

export function FallbackBagField({ rowCount, bagId, onChange }: FallbackBagFieldProps) {
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	const bagName = useBagName(bagId);
	return (
		<>
			<SelectField
				label="Bag"
				placeholder="A new bag"
				hint={`Used for ${formatCount(rowCount, "row")}.`}
				value={bagName}
				onPress={() => setIsPickerOpen(true)}
				onClear={() => onChange(null)}
			/>
			<BagPickerSheet
				purpose="shot"
				isOpen={isPickerOpen}
				onClose={() => setIsPickerOpen(false)}
				selectedId={bagId}
				onSelect={onChange}
			/>
		</>
	);
}

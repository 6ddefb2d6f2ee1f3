import { useState } from "react";
import { useController } from "react-hook-form";

import { FormTextField } from "@/app/adapters/primary/react/ui/FormTextField";
import { PickerSheet } from "@/app/adapters/primary/react/ui/picker/PickerSheet";
import { SelectField } from "@/app/adapters/primary/react/ui/SelectField";
import { formatPriceInput, parsePrice } from "@/app/core/money/priceInput";
import { formatMoney } from "@/contract/money";

import type { BagFieldProps } from "../viewModels/bagFormApi";
import { useCurrencyOptions } from "../viewModels/useBagSuggestions";
import { FieldRow } from "./FieldRow";

export function PriceFields({ control }: BagFieldProps) {
	const { field: priceField } = useController({ control, name: "price" });
	const { field: currencyField } = useController({ control, name: "currency", rules: { deps: "price" } });
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const { price } = parsePrice(priceField.value, currencyField.value);
	const currency = price?.currency ?? currencyField.value;

	function selectCurrency(code: string) {
		// A symbol in the text would override the choice.
		if (price) priceField.onChange(formatPriceInput(price));
		currencyField.onChange(code);
	}

	return (
		<>
			<FieldRow>
				<FormTextField
					control={control}
					name="price"
					label="Price"
					placeholder="Optional"
					hint={price && `${formatMoney(price)} for the bag`}
					inputMode="decimal"
					selectTextOnFocus
				/>
				<SelectField label="Currency" value={currency} onPress={() => setIsSheetOpen(true)} />
			</FieldRow>
			{isSheetOpen && (
				<CurrencySheet
					selectedCode={currency}
					onSelect={selectCurrency}
					onClose={() => setIsSheetOpen(false)}
				/>
			)}
		</>
	);
}

interface CurrencySheetProps {
	selectedCode: string | null;
	onSelect: (code: string) => void;
	onClose: () => void;
}

function CurrencySheet({ selectedCode, ...sheetProps }: CurrencySheetProps) {
	const [searchQuery, setSearchQuery] = useState("");
	const options = useCurrencyOptions(selectedCode, searchQuery);
	return (
		<PickerSheet
			isOpen
			title="Currency"
			options={options}
			search={{ label: "Search currencies", onChangeText: setSearchQuery }}
			emptyMessage="No currency matches. Try its code or its country."
			{...sheetProps}
		/>
	);
}

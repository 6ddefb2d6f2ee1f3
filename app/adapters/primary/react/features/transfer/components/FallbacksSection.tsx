import { parseISO } from "date-fns/parseISO";

import { getCalendarDate } from "@/app/adapters/primary/react/format/dates";
import { DateField } from "@/app/adapters/primary/react/ui/datePicker/DateField";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";
import { TextField } from "@/app/adapters/primary/react/ui/TextField";
import type { FallbackName, ImportOptions } from "@/app/core/transfer/import.model";
import type { ImportBatch } from "@/app/core/transfer/ImportBatch";
import { formatCount } from "@/contract/counts";

import type { ChangeOptions } from "../viewModels/useImportPreview";
import { FallbackBagField } from "./FallbackBagField";

interface FallbacksSectionProps {
	missingCounts: ImportBatch["missingCounts"];
	errors: Partial<Record<FallbackName, string>>;
	options: ImportOptions;
	onChange: ChangeOptions;
}

const GRAM_INPUT_PROPS = { unit: "g", keyboardType: "decimal-pad" } as const;

export function FallbacksSection({ missingCounts, errors, options, onChange }: FallbacksSectionProps) {
	const { fallbacks, fallbackBagId } = options;
	if (Object.keys(missingCounts).length === 0) return null;

	const setFallback = (name: FallbackName, text: string) =>
		onChange({ fallbacks: { ...fallbacks, [name]: text } });

	function formatHint(name: FallbackName, noun: "row" | "bag"): string {
		const affectedItems = formatCount(missingCounts[name] ?? 0, noun);
		return fallbacks[name].trim() ? `Used for ${affectedItems}.` : `Needed to import ${affectedItems}.`;
	}

	const getInputProps = (name: FallbackName, noun: "row" | "bag") => ({
		value: fallbacks[name],
		onChangeText: (text: string) => setFallback(name, text),
		hint: formatHint(name, noun),
		error: errors[name],
	});

	return (
		<>
			<SectionHeading title="Missing from the file" />
			{"date" in missingCounts && (
				<DateField
					label="Date"
					hint={formatHint("date", "row")}
					error={errors.date}
					value={fallbacks.date ? parseISO(fallbacks.date) : null}
					onChange={(date) => setFallback("date", getCalendarDate(date))}
					onClear={() => setFallback("date", "")}
				/>
			)}
			{"year" in missingCounts && (
				<TextField
					label="Year of the first date that has none"
					keyboardType="number-pad"
					maxLength={4}
					{...getInputProps("year", "row")}
				/>
			)}
			{"dose" in missingCounts && (
				<TextField label="Dose" {...GRAM_INPUT_PROPS} {...getInputProps("dose", "row")} />
			)}
			{"grind" in missingCounts && (
				<TextField label="Grind" autoCorrect={false} {...getInputProps("grind", "row")} />
			)}
			{missingCounts.bag !== undefined && (
				<FallbackBagField
					rowCount={missingCounts.bag}
					bagId={fallbackBagId}
					onChange={(bagId) => onChange({ fallbackBagId: bagId })}
				/>
			)}
			{"coffee" in missingCounts && <TextField label="Coffee name" {...getInputProps("coffee", "bag")} />}
			{"roaster" in missingCounts && <TextField label="Roaster" {...getInputProps("roaster", "bag")} />}
			{"bagWeight" in missingCounts && (
				<TextField label="Bag weight" {...GRAM_INPUT_PROPS} {...getInputProps("bagWeight", "bag")} />
			)}
		</>
	);
}

import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import { Chip } from "@/app/adapters/primary/react/ui/Chip";
import { Field } from "@/app/adapters/primary/react/ui/Field";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";
import { SegmentedControl } from "@/app/adapters/primary/react/ui/SegmentedControl";
import { WrapRow } from "@/app/adapters/primary/react/ui/WrapRow";
import type { ImportOptions } from "@/app/core/transfer/import.model";
import type { ImportBatch } from "@/app/core/transfer/ImportBatch";
import { type DateOrder, parseDateCell } from "@/app/core/transfer/log/dateCells";
import { RATING_SCALES } from "@/app/core/transfer/log/inferConventions";
import { LOG_COLUMNS } from "@/app/core/transfer/log/logColumns";

import type { ChangeOptions } from "../viewModels/useImportPreview";

interface QuestionsSectionProps {
	batch: ImportBatch;
	options: ImportOptions;
	onChange: ChangeOptions;
	isSubmitted: boolean;
}

const EMPTY_CELL_OPTIONS = [
	{ value: "missing", label: "Not recorded" },
	{ value: "repeated", label: "Same as above" },
] as const;

function listDateReadings(cell: string, orders: DateOrder[]) {
	return orders.flatMap((order) => {
		const date = parseDateCell(cell)?.[order];
		return date ? { value: order, label: format(parseISO(date), "d MMM yyyy") } : [];
	});
}

export function QuestionsSection({ batch, options, onChange, isSubmitted }: QuestionsSectionProps) {
	const { ambiguousDate, assumedRatingScale } = batch;
	const methods = [...batch.methodsById.values()];
	const fillableHeaders = LOG_COLUMNS.filter(({ field }) => batch.fillableFields.has(field)).map(
		({ header }) => header,
	);
	if (!ambiguousDate && !assumedRatingScale && methods.length === 0 && fillableHeaders.length === 0)
		return null;

	const dateLabel = `Which date is ${ambiguousDate?.cell}?`;
	return (
		<>
			<SectionHeading title="The file doesn’t say" />
			{ambiguousDate !== null && (
				<Field
					label={dateLabel}
					hint="The other dates are read the same way."
					error={isSubmitted && options.dateOrder === null ? "Choose one of these dates" : undefined}
				>
					<SegmentedControl
						label={dateLabel}
						optionRole="radio"
						options={listDateReadings(ambiguousDate.cell, ambiguousDate.orders)}
						value={options.dateOrder}
						onChange={(dateOrder) => onChange({ dateOrder })}
					/>
				</Field>
			)}
			{fillableHeaders.length > 0 && (
				<Field label="An empty cell means" hint={`For ${fillableHeaders.join(", ")}.`}>
					<SegmentedControl
						label="An empty cell means"
						optionRole="radio"
						options={EMPTY_CELL_OPTIONS}
						value={options.isFillDownEnabled ? "repeated" : "missing"}
						onChange={(meaning) => onChange({ isFillDownEnabled: meaning === "repeated" })}
					/>
				</Field>
			)}
			{assumedRatingScale !== null && (
				<Field label="Ratings are out of">
					<SegmentedControl
						label="Ratings are out of"
						optionRole="radio"
						options={RATING_SCALES.map((scale) => ({ value: String(scale), label: String(scale) }))}
						value={String(options.ratingScale ?? assumedRatingScale)}
						onChange={(scale) => onChange({ ratingScale: Number(scale) })}
					/>
				</Field>
			)}
			{methods.length > 0 && (
				<Field label="Which methods are espresso?" hint="Brews of the other methods are left out.">
					<WrapRow variant="chips">
						{methods.map((method) => {
							const isEspresso = options.isEspressoByMethodId[method.id] ?? method.isEspresso;
							const isEspressoByMethodId = { ...options.isEspressoByMethodId, [method.id]: !isEspresso };
							return (
								<Chip
									key={method.id}
									label={`${method.name} (${method.rowCount})`}
									isSelected={isEspresso}
									onPress={() => onChange({ isEspressoByMethodId })}
								/>
							);
						})}
					</WrapRow>
				</Field>
			)}
		</>
	);
}

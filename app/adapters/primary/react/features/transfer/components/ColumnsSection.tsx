import { useState } from "react";

import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import { PickerSheet } from "@/app/adapters/primary/react/ui/picker/PickerSheet";
import { Pill } from "@/app/adapters/primary/react/ui/Pill";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { useHasLargeText } from "@/app/adapters/primary/react/ui/useHasLargeText";
import type { ImportOptions } from "@/app/core/transfer/import.model";
import { truncateCell } from "@/app/core/transfer/log/log.model";
import { findMappedColumn, MAPPABLE_COLUMNS, remapColumn } from "@/app/core/transfer/log/logColumns";

import type { ChangeOptions } from "../viewModels/useImportPreview";

interface ColumnsSectionProps {
	headers: string[];
	examples: string[];
	options: ImportOptions;
	onChange: ChangeOptions;
}

const UNMAPPED_LABEL = "Not imported";

export function ColumnsSection({ headers, examples, options, onChange }: ColumnsSectionProps) {
	const hasLargeText = useHasLargeText();
	const [selectedIndex, setSelectedIndex] = useState(0);
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	const selectedField = findMappedColumn(options.columns, selectedIndex)?.field ?? null;
	const pickerOptions = [{ field: null, header: UNMAPPED_LABEL }, ...MAPPABLE_COLUMNS].map(
		({ field, header }) => ({
			value: field,
			title: header,
			isSelected: field === selectedField,
		}),
	);

	function openPicker(columnIndex: number) {
		setSelectedIndex(columnIndex);
		setIsPickerOpen(true);
	}

	return (
		<>
			<SectionHeading title="Columns" />
			<Text variant="caption" tone="faint">
				Tap a column to say what it holds. A shot needs a dose, yield, time and grind.
			</Text>
			<ListGroup>
				{headers.map((header, columnIndex) => {
					const example = examples[columnIndex];
					if (!example) return null;
					const column = findMappedColumn(options.columns, columnIndex);
					const fieldLabel = column?.header ?? UNMAPPED_LABEL;
					const tone = column ? "crema" : "faint";
					return (
						<ListRow
							key={columnIndex}
							title={truncateCell(header)}
							subtitle={
								<>
									{truncateCell(example)}
									{hasLargeText && <Text variant="captionStrong" tone={tone}>{`\n${fieldLabel}`}</Text>}
								</>
							}
							trailing={!hasLargeText && <Pill label={fieldLabel} tone={tone} />}
							chevron="down"
							onPress={() => openPicker(columnIndex)}
						/>
					);
				})}
			</ListGroup>
			<PickerSheet
				isOpen={isPickerOpen}
				onClose={() => setIsPickerOpen(false)}
				title={`What is “${truncateCell(headers[selectedIndex] ?? "")}”?`}
				options={pickerOptions}
				onSelect={(field) => onChange({ columns: remapColumn(options.columns, selectedIndex, field) })}
			/>
		</>
	);
}

import type { ImportOptions, RowFix, SourceRow } from "@/app/core/transfer/import.model";
import { listFixableColumns } from "@/app/core/transfer/log/rowFixes";
import type { ImportPreview } from "@/app/core/transfer/usecases/previewImport";

import type { ChangeOptions } from "./useImportPreview";

export interface FixableRow {
	id: string;
	row: SourceRow;
}

export interface PreviewProps {
	preview: ImportPreview;
	options: ImportOptions;
	onChange: ChangeOptions;
}

/** A sentence about one cell starts with its column's name, followed by the value or a verb. */
function isAboutColumn(sentence: string, header: string): boolean {
	const name = header.replace(/ \(.*\)$/, "");
	return [" “", " is ", " must "].some((suffix) => sentence.startsWith(name + suffix));
}

/** Each change goes straight into the options, so the preview itself says whether the row is valid. */
export function useRowFix({ id, row }: FixableRow, { preview, options, onChange }: PreviewProps) {
	const fix = options.rowFixes[id];
	const setFix = (nextFix: RowFix | undefined) =>
		onChange({ rowFixes: { ...options.rowFixes, [id]: nextFix } });
	const rejection = preview.plan.rejectedRows.find((rejectedRow) => rejectedRow.id === id);
	const sentences = rejection?.reason.split(/\. (?=[A-Z][a-z]+ (?:is|must) )/) ?? [];

	const inputs = listFixableColumns(row, options.columns, fix).map(({ field, header, columnIndex }) => ({
		field,
		label: header,
		value: fix?.[columnIndex] ?? row.cells[columnIndex] ?? "",
		error: sentences.find((sentence) => isAboutColumn(sentence, header)),
		onChangeText: (text: string) => setFix({ ...fix, [columnIndex]: text }),
	}));
	return {
		inputs,
		rowError: sentences.filter((sentence) => inputs.every(({ error }) => error !== sentence)).join(". "),
		isValid: !rejection,
		isSkipped: rejection?.isSkipped === true && !fix,
		hasFix: fix !== undefined,
		includeRow: () => setFix({}),
		discardFix: () => setFix(undefined),
	};
}

import { rollups } from "d3-array";
import type { z } from "zod";

import { formatCount } from "@/contract/counts";
import { formatInteger } from "@/contract/decimal";
import { TEXT_LIMITS } from "@/contract/limits";

/** Returns a line such as "Profile: Slow ramp" for each non-empty value. */
export function formatNoteLines(valuesByLabel: Record<string, string>): string[] {
	return Object.entries(valuesByLabel).flatMap(([label, value]) => (value ? `${label}: ${value}` : []));
}

export function joinNoteLines(...lines: string[]): string {
	return lines.filter(Boolean).join("\n");
}

/** Reads one record's optional values. A value that is not valid goes into its notes, and never rejects it. */
export class OptionalValues {
	readonly invalidCellsByLabel: Record<string, string> = {};
	areNotesTruncated = false;

	/** Returns undefined for an empty or invalid `cell`. `parseCell` returns null or undefined for other text. */
	readValue<Value>(
		label: string,
		cell: string,
		schema: z.ZodType<Value>,
		parseCell: (cell: string) => unknown = String,
	): Value | undefined {
		if (cell === "") return undefined;
		const result = schema.safeParse(parseCell(cell) ?? NaN);
		if (!result.success) this.invalidCellsByLabel[label] = cell;
		return result.data;
	}

	/** Call it after the last `readValue`. */
	buildNotes(text: string): string | null {
		const notes = joinNoteLines(text, ...formatNoteLines(this.invalidCellsByLabel));
		if (notes.length <= TEXT_LIMITS.notes) return notes || null;
		const keptNotes = Array.from(notes.slice(0, TEXT_LIMITS.notes * 2))
			.slice(0, TEXT_LIMITS.notes)
			.join("");
		this.areNotesTruncated = keptNotes !== notes;
		return keptNotes;
	}
}

/** `records` holds the values of each record that is imported. */
export function listOptionalValueNotices(records: OptionalValues[], noun: "shot" | "bag"): string[] {
	const labels = records.flatMap((record) => Object.keys(record.invalidCellsByLabel));
	const labelCounts = rollups(
		labels,
		(equalLabels) => formatInteger(equalLabels.length),
		(label) => label,
	).map(([label, count]) => `${label} (${count})`);
	const truncatedCount = records.filter((record) => record.areNotesTruncated).length;
	return [
		labels.length > 0 &&
			`Values that Pucknote can’t use go into the ${noun}’s notes: ${labelCounts.join(", ")}.`,
		truncatedCount > 0 &&
			`The notes of ${formatCount(truncatedCount, noun)} are cut at ${formatCount(TEXT_LIMITS.notes, "character")}.`,
	].filter((notice) => notice !== false);
}

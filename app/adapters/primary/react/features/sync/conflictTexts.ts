import type { Conflict, ConflictItem } from "@/app/core/sync/review/review.model";
import { computeRemainingGrams } from "@/contract/bagStock";
import { listLostFields } from "@/contract/conflicts";
import {
	FIELD_DEFAULTS,
	FIELD_NAMES,
	getRecordNoun,
	listFieldDefinitions,
	type RecordFields,
} from "@/contract/records";
import { isPurged } from "@/contract/versions";

import { type DisplayContext, formatFieldValue } from "./fieldTexts";

const UNKNOWN_FIELDS_DIFFERENCE = {
	label: "Details from a newer Pucknote",
	kept: "Update the app to see",
	other: "Different",
};

/** `verb` is followed by who made the losing change, and when. */
export function describeConflict({ record, loser }: Conflict) {
	const noun = getRecordNoun(record.table);
	const texts = {
		verb: "Edited",
		keptHeading: record.deleted_at ? "Deleted" : "Now",
		otherHeading: "This edit",
		restoreLabel: "Restore",
	};
	if (loser.attachment) {
		const { slot } = loser.attachment;
		const explanation = record.deleted_at
			? `Another phone deleted the ${noun} before this ${slot} reached it. Restore brings both back.`
			: `Another phone changed the ${slot} before this one reached it. Restore puts it on the ${noun}.`;
		return { ...texts, verb: "Added", keptHeading: "Now", otherHeading: `This ${slot}`, explanation };
	}
	if (loser.replacement) {
		const explanation = record.deleted_at
			? `This ${noun} was deleted again from Review. Undo brings it back.`
			: "A restored edit replaced this. Undo brings it back.";
		const verb = record.deleted_at ? "Deleted" : "Replaced";
		return { ...texts, verb, otherHeading: "Before", restoreLabel: "Undo", explanation };
	}
	if (loser.deleted_at) {
		const explanation = `Another phone edited this ${noun} afterwards, so it was kept.`;
		return {
			...texts,
			verb: "Deleted",
			otherHeading: "When deleted",
			restoreLabel: "Delete again",
			explanation,
		};
	}
	const explanation = record.deleted_at
		? `Another phone deleted the ${noun}. Restore brings it back with this edit.`
		: "A later edit on another phone was kept instead. Restore changes only what’s shown here.";
	return { ...texts, explanation };
}

/** A bag's `adjustment_g` is shown as the grams remaining that it gives. */
function toDisplayFields({ record, consumedGrams }: ConflictItem, fields: RecordFields): RecordFields {
	if (record.table !== "bags") return fields;
	const stock = { weight_g: Number(fields.weight_g), adjustment_g: Number(fields.adjustment_g) };
	return { ...fields, adjustment_g: computeRemainingGrams(stock, consumedGrams) };
}

export function listDifferences(item: ConflictItem, context: DisplayContext) {
	const { record, loser } = item;
	const { table } = record;
	const names = listLostFields(record, loser);
	const keptFields = toDisplayFields(item, { ...FIELD_DEFAULTS[table], ...record.fields });
	const otherFields = toDisplayFields(item, loser.fields);
	const differences = listFieldDefinitions(table)
		.filter(({ name, label }) => label !== null && names.includes(name))
		.map((field) => ({
			label: field.label,
			kept: isPurged(record) ? "Erased" : formatFieldValue(field, keptFields[field.name], context),
			other: formatFieldValue(field, otherFields[field.name], context),
		}));
	const hasUnknownField = names.some((name) => !FIELD_NAMES[table].includes(name));
	return hasUnknownField ? [...differences, UNKNOWN_FIELDS_DIFFERENCE] : differences;
}

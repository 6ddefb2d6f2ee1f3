import type { Rejection, ServerRecord } from "@/contract/api/sync";
import { PLAUSIBLE_YEARS } from "@/contract/primitives";
import { listFieldDefinitions, mapTables } from "@/contract/records";

import { countConflictBytes, findConflictLimitMessage } from "./conflicts";
import { createRejection } from "./rejections";

/** A full journal still accepts the edits of a record up to this size, which covers everyday corrections. */
const SMALL_RECORD_BYTES = 4096;

/** No form edits the other timestamps, so a rejection of one could not be fixed. */
const EDITABLE_DATE_FIELDS = mapTables((table) =>
	listFieldDefinitions(table).filter(({ type, name }) => type === "date" || name === "pulled_at"),
);

function isImplausibleDate(value: unknown): boolean {
	if (typeof value !== "string") return false;
	const year = Number.parseInt(value, 10);
	return year < PLAUSIBLE_YEARS.min || year > PLAUSIBLE_YEARS.max;
}

function countContentBytes(record: ServerRecord): number {
	return Buffer.byteLength(JSON.stringify(record.fields)) + countConflictBytes(record);
}

function needsQuota(record: ServerRecord, stored: ServerRecord | undefined): boolean {
	if (!stored) return true;
	return countContentBytes(record) > Math.max(countContentBytes(stored), SMALL_RECORD_BYTES);
}

/**
 * Applies the limits that bind only what `record` changes, so that whatever is stored can still be edited and
 * deleted. `quotaMessage` is null while the team has space.
 */
export function validateChange(
	record: ServerRecord,
	stored: ServerRecord | undefined,
	quotaMessage: string | null,
): Rejection | null {
	const dateField = EDITABLE_DATE_FIELDS[record.table].find(
		({ name }) => record.fields[name] !== stored?.fields[name] && isImplausibleDate(record.fields[name]),
	);
	if (dateField && record.deleted_at === null) {
		const { min, max } = PLAUSIBLE_YEARS;
		return createRejection(
			record,
			"invalid",
			`${dateField.label}: the year must be between ${min} and ${max}`,
		);
	}
	if (quotaMessage && needsQuota(record, stored))
		return createRejection(record, "quota_exceeded", quotaMessage);
	const conflictLimitMessage = findConflictLimitMessage(record, stored);
	return conflictLimitMessage ? createRejection(record, "quota_exceeded", conflictLimitMessage) : null;
}

import { z } from "zod";

import type { MissingParent, Rejection, RejectionCode } from "@/contract/api/sync";
import { getRecordNoun, type RecordKey } from "@/contract/records";

const echoedTextSchema = z.string().max(64).catch("");
const echoedKeySchema = z
	.object({ id: echoedTextSchema, table: echoedTextSchema })
	.catch({ id: "", table: "" });

/** `record` may be any JSON value. */
export function createRejection(
	record: unknown,
	code: RejectionCode,
	reason = "Not a valid record",
): Rejection {
	return { ...echoedKeySchema.parse(record), code, reason };
}

export function createMissingParentRejection(record: RecordKey, missing: MissingParent[]): Rejection {
	const [noun] = missing.map(({ table }) => getRecordNoun(table));
	return { ...createRejection(record, "missing_parent", `Its ${noun} is no longer in the journal`), missing };
}

import { z } from "zod";

import type { JournalTransaction } from "@/app/core/journal/journal.gateway";
import { SLOT_NAMES } from "@/contract/attachments";
import { TABLE_NAMES } from "@/contract/records";

const HISTORY_KEY = "importHistory";
const MAX_ENTRY_COUNT = 10;

const pastImportSchema = z.object({
	id: z.string().min(1),
	/** The file's name, or the number of files. */
	title: z.string(),
	importedAt: z.string().min(1),
	/** What it added, such as "46 shots, 2 bags". */
	summary: z.string(),
});

const writtenVersionsSchema = z.array(
	z.object({
		table: z.enum(TABLE_NAMES),
		id: z.string().min(1),
		/** Set for an attachment that the import added to an existing record. */
		slot: z.enum(SLOT_NAMES).optional(),
		updated_at: z.string().min(1),
	}),
);

/** An import on this device that can be undone. */
export type PastImport = z.output<typeof pastImportSchema>;
export type WrittenVersion = z.output<typeof writtenVersionsSchema>[number];

type ValueReader = Pick<JournalTransaction, "readValue">;

function formatVersionsKey(importId: string): string {
	return `${HISTORY_KEY}/${importId}`;
}

/** Newest first. */
export async function listPastImports(transaction: ValueReader): Promise<PastImport[]> {
	return (await transaction.readValue(HISTORY_KEY, z.array(pastImportSchema))) ?? [];
}

export async function listWrittenVersions(transaction: ValueReader, importId: string) {
	return (await transaction.readValue(formatVersionsKey(importId), writtenVersionsSchema)) ?? [];
}

export async function deletePastImport(transaction: JournalTransaction, importId: string) {
	const entries = await listPastImports(transaction);
	await transaction.writeValue(
		HISTORY_KEY,
		entries.filter(({ id }) => id !== importId),
	);
	await transaction.deleteValue(formatVersionsKey(importId));
}

export async function addPastImport(
	transaction: JournalTransaction,
	entry: PastImport,
	versions: WrittenVersion[],
) {
	const entries = [entry, ...(await listPastImports(transaction))];
	await transaction.writeValue(HISTORY_KEY, entries);
	await transaction.writeValue(formatVersionsKey(entry.id), versions);
	for (const { id } of entries.slice(MAX_ENTRY_COUNT)) await deletePastImport(transaction, id);
}

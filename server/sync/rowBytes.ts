import { type Expression, sql } from "kysely";

import type { Database } from "@/server/db/database";
import type { RecordColumns } from "@/server/db/journalTables";

/** A page ends with the row that reaches this size. One record can take megabytes, so a row count is no bound. */
export const PAGE_BYTES = 1024 * 1024;

export type RecordRow = RecordColumns & Record<string, unknown>;

/** Reads the rows of `query` up to the one that reaches `byteLimit`. PostgreSQL sends no others. */
export async function readRowsUpToBytes(
	database: Database,
	query: Expression<unknown>,
	byteLimit = PAGE_BYTES,
) {
	const { rows } = await sql<RecordRow>`
		select * from (
			select *, sum(byte_count) over (rows unbounded preceding) as total_bytes from (${query}) record
		) record where total_bytes - byte_count < ${byteLimit}
	`.execute(database);
	return rows;
}

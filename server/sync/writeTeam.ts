import type { ServerRecord } from "@/contract/api/sync";
import { formatRecordKey, type RecordKey, TABLE_NAMES } from "@/contract/records";
import type { Database } from "@/server/db/database";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/apiError";
import { lockTeam, lockTeamAsMember } from "@/server/teams/membership";

import { formatChangeTimestamp, parseMicroseconds } from "./changeTimestamp";
import { readLatestCheckpoint } from "./checkpoints";
import { findRows, toServerRecord, upsertRecords } from "./recordRows";

/** A small push can name many large records, each of which is read whole. */
export const MAX_READ_BYTES = 16 * 1024 * 1024;

/** One team's records, inside a transaction that holds the team's lock. */
export class TeamWriter {
	/** The last version of each record written in this transaction, by `formatRecordKey`. */
	readonly writtenRecords = new Map<string, ServerRecord>();
	private lastChangeMicroseconds: number;
	private remainingReadBytes = MAX_READ_BYTES;

	constructor(
		readonly transaction: Database,
		readonly teamId: string,
		readonly previousCheckpoint: string,
		readonly now: Date,
	) {
		this.lastChangeMicroseconds = parseMicroseconds(previousCheckpoint);
	}

	get checkpoint(): string {
		return formatChangeTimestamp(this.lastChangeMicroseconds);
	}

	async findRecords(keys: RecordKey[]): Promise<ServerRecord[]> {
		const recordsByTable = [];
		for (const table of TABLE_NAMES) {
			const ids = keys.filter((key) => key.table === table).map(({ id }) => id);
			const rows = await findRows(
				this.transaction,
				{ teamId: this.teamId, table, ids },
				this.remainingReadBytes,
			);
			for (const row of rows) this.remainingReadBytes -= row.byte_count;
			if (this.remainingReadBytes <= 0) {
				throw new ApiError(
					"too_large",
					"This push refers to too much stored data. Push fewer records at a time.",
				);
			}
			recordsByTable.push(rows.map((row) => toServerRecord(table, row)));
		}
		return recordsByTable.flat();
	}

	/** `records` must have distinct keys. */
	async putRecords(records: ServerRecord[]): Promise<void> {
		for (const table of TABLE_NAMES) {
			const changes = records
				.filter((record) => record.table === table)
				.map((record) => ({ record, changed_at: this.allocateChangeTimestamp() }));
			if (changes.length > 0) await upsertRecords(this.transaction, this.teamId, table, changes);
		}
		for (const record of records) this.writtenRecords.set(formatRecordKey(record), record);
	}

	private allocateChangeTimestamp(): string {
		this.lastChangeMicroseconds = Math.max(this.now.getTime() * 1000, this.lastChangeMicroseconds + 1);
		return this.checkpoint;
	}
}

interface WriteRequest {
	teamId: string;
	/** Left out when the server itself writes. */
	userId?: string;
	/** The newest checkpoint that the client has seen. */
	checkpoint?: string;
}

/**
 * The only way to change a team's records. The lock makes commit order equal to change timestamp order, so a
 * cursor never moves past a row that commits later.
 */
export function writeTeam<Result>(
	{ database, clock }: Pick<Dependencies, "database" | "clock">,
	{ teamId, userId, checkpoint }: WriteRequest,
	write: (writer: TeamWriter) => Promise<Result>,
): Promise<Result> {
	return database.transaction().execute(async (transaction) => {
		await (userId ? lockTeamAsMember(transaction, { teamId, userId }) : lockTeam(transaction, teamId));
		const previousCheckpoint = await readLatestCheckpoint(transaction, teamId, checkpoint);
		const writer = new TeamWriter(transaction, teamId, previousCheckpoint, clock.now());
		const result = await write(writer);
		if (writer.checkpoint !== previousCheckpoint) {
			await transaction
				.insertInto("checkpoints")
				.values({ team_id: teamId, changed_at: writer.checkpoint })
				.execute();
		}
		return result;
	});
}

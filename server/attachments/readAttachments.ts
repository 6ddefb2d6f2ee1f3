import { type AttachmentKey, formatAttachmentKey } from "@/contract/attachments";
import type { Database } from "@/server/db/database";

/** With `path`, only that version of the attachment matches. */
type AttachmentRequest = AttachmentKey & { path?: string };

/** Resolves to the bytes for each of `requests`, or undefined where no live record has such an attachment. */
export async function readAttachments(
	database: Database,
	teamId: string,
	requests: AttachmentRequest[],
	size?: "thumb",
): Promise<(Buffer | undefined)[]> {
	const rowsByKey = new Map<string, { path: string; bytes: Buffer | null }>();
	for (const table of new Set(requests.map((request) => request.table))) {
		const tableRequests = requests.filter((request) => request.table === table);
		const rows = await database
			.selectFrom("attachments")
			.select([
				"record_id as id",
				"slot",
				"path",
				size === "thumb" ? "thumbnail as bytes" : "content as bytes",
			])
			.where("team_id", "=", teamId)
			.where("table_name", "=", table)
			.where(
				"slot",
				"in",
				tableRequests.map(({ slot }) => slot),
			)
			.where(
				"record_id",
				"in",
				database
					.selectFrom(table)
					.select("id")
					.where("team_id", "=", teamId)
					.where(
						"id",
						"in",
						tableRequests.map(({ id }) => id),
					)
					.where("deleted_at", "is", null),
			)
			.execute();
		for (const row of rows) rowsByKey.set(formatAttachmentKey({ table, ...row }), row);
	}
	return requests.map((request) => {
		const row = rowsByKey.get(formatAttachmentKey(request));
		const isExpectedVersion = request.path === undefined || request.path === row?.path;
		return isExpectedVersion ? (row?.bytes ?? undefined) : undefined;
	});
}

export async function readAttachment(
	database: Database,
	teamId: string,
	request: AttachmentRequest,
	size?: "thumb",
): Promise<Buffer | undefined> {
	const [bytes] = await readAttachments(database, teamId, [request], size);
	return bytes;
}

import { createHash } from "node:crypto";

import { buildAttachmentRoute } from "@/contract/api/attachments";
import {
	type AttachmentKey,
	type AttachmentSlot,
	type AttachmentState,
	buildAttachmentFields,
	readAttachmentState,
} from "@/contract/attachments";
import { computeEditTimestamp, isClockAhead } from "@/contract/versions";
import type { Database } from "@/server/db/database";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/apiError";
import { encodePhoto } from "@/server/photos/encodePhoto";
import { findQuotaMessage } from "@/server/quotas";
import { getLiveRecord } from "@/server/sync/liveRecord";
import { writeTeam } from "@/server/sync/writeTeam";
import type { MembershipKey } from "@/server/teams/membership";

interface EncodedAttachment {
	content: Buffer;
	thumbnail: Buffer | null;
}

interface AttachmentWrite {
	caller: MembershipKey;
	key: AttachmentKey;
	/** The attachment's own timestamp. Without it, the write is later than the stored one. */
	at?: string;
}

/** Each slot's content check. It returns the bytes to store, or throws an `ApiError`. */
const ENCODERS: Record<AttachmentSlot, (upload: Buffer) => Promise<EncodedAttachment>> = {
	async photo(upload) {
		const { image, thumbnail } = await encodePhoto(upload);
		return { content: image, thumbnail };
	},
};

type StoredFile = EncodedAttachment & { path: string };

async function replaceFile(
	transaction: Database,
	teamId: string,
	key: AttachmentKey,
	file: StoredFile | null,
) {
	const keyColumns = { team_id: teamId, table_name: key.table, record_id: key.id, slot: key.slot };
	await transaction
		.deleteFrom("attachments")
		.where((builder) => builder.and(keyColumns))
		.execute();
	if (!file) return;
	const byte_count = file.content.length + (file.thumbnail?.length ?? 0);
	await transaction
		.insertInto("attachments")
		.values({ ...keyColumns, ...file, byte_count })
		.execute();
}

function writeAttachment(
	dependencies: Dependencies,
	{ caller, key, at }: AttachmentWrite,
	file: StoredFile | null,
): Promise<AttachmentState> {
	return writeTeam(dependencies, caller, async (writer) => {
		const { transaction, teamId, now } = writer;
		const record = await getLiveRecord(transaction, teamId, key);
		if (at && isClockAhead(at, now.getTime())) {
			throw new ApiError("clock_ahead", "This phone’s clock is ahead.");
		}

		let state = readAttachmentState(record.fields, key.slot);
		const updatedAt = at ?? computeEditTimestamp(now.getTime(), state.updatedAt);
		if (state.updatedAt === null || updatedAt > state.updatedAt) {
			state = { path: file?.path ?? null, updatedAt };
			await replaceFile(transaction, teamId, key, file);
		}
		// Also when the write lost: its sender learns the outcome from the next pull, under a checkpoint.
		await writer.putRecords([
			{ ...record, fields: { ...record.fields, ...buildAttachmentFields(key.slot, state) } },
		]);
		return state;
	});
}

export async function storeAttachment(dependencies: Dependencies, write: AttachmentWrite, upload: Buffer) {
	const { caller, key } = write;
	const { database, settings } = dependencies;
	// Refuses an unknown record or a full team before the cost of decoding.
	await getLiveRecord(database, caller.teamId, key);
	const quotaMessage = await findQuotaMessage(database, settings, caller.teamId, "attachments");
	if (quotaMessage) throw new ApiError("quota_exceeded", quotaMessage);
	const contentHash = createHash("sha256").update(upload).digest("hex").slice(0, 32);
	const path = `${buildAttachmentRoute(key)}?v=${contentHash}`;
	const state = await writeAttachment(dependencies, write, { ...(await ENCODERS[key.slot](upload)), path });
	return { ...buildAttachmentFields(key.slot, state), upload_path: path };
}

export async function removeAttachment(dependencies: Dependencies, write: AttachmentWrite): Promise<void> {
	await writeAttachment(dependencies, write, null);
}

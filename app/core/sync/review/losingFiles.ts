import { buildFileName } from "@/app/core/attachments/attachment.model";
import type { AttachmentTransaction } from "@/app/core/attachments/attachmentStore.gateway";
import type { JournalScope } from "@/app/core/journal/journal.model";
import type { Gateways } from "@/app/store/gateways";
import type { AttachmentVersion } from "@/contract/api/attachments";
import type { LosingVersion } from "@/contract/api/sync";
import { listSlots } from "@/contract/attachments";
import type { RecordKey } from "@/contract/records";

/** Undefined when `loser` is no file, or is in a slot that only a newer app has. */
export function getLosingFile(
	{ table, id }: RecordKey,
	{ attachment }: LosingVersion,
): AttachmentVersion | undefined {
	const slot = listSlots(table).find((name) => name === attachment?.slot);
	return attachment && slot && { table, id, slot, path: attachment.path };
}

function buildLosingFileName({ slot }: AttachmentVersion, editId: string): string {
	return buildFileName(`conflict-${editId}`, slot);
}

export interface LosingFile {
	teamId: string;
	loser: LosingVersion;
	file: AttachmentVersion;
	/** Names the device's copy, which may not exist. */
	fileName: string;
}

/** Lists the files in Review of all the account's teams. */
export async function listLosingFiles(transaction: AttachmentTransaction): Promise<LosingFile[]> {
	return (await transaction.listFileConflicts()).flatMap(({ teamId, loser, ...key }) => {
		const file = getLosingFile(key, loser);
		return file ? { teamId, loser, file, fileName: buildLosingFileName(file, loser.edit_id) } : [];
	});
}

/** Downloads the file of the conflict `editId` unless the device has it. */
export async function loadLosingFile(
	{ attachmentFiles, sync }: Gateways,
	scope: JournalScope,
	file: AttachmentVersion,
	editId: string,
) {
	const fileName = buildLosingFileName(file, editId);
	const storedBytes = await attachmentFiles.readFile(scope.accountId, fileName);
	if (storedBytes) return { fileName, bytes: storedBytes };
	const bytes = await sync.downloadAttachment(scope, file);
	await attachmentFiles.writeFile(scope.accountId, fileName, bytes);
	return { fileName, bytes };
}

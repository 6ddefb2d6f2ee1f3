import { z } from "zod";

import { selectJournalScope } from "@/app/core/account/account.selector";
import type { AttachmentView } from "@/app/core/attachments/attachment.model";
import { openAttachment } from "@/app/core/attachments/usecases/downloadAttachments";
import { hasErrorCode } from "@/app/core/errors/GatewayError";
import type { JournalWriter } from "@/app/core/journal/JournalWriter";
import { writeJournal } from "@/app/core/journal/usecases/writeJournal";
import { copyPhotoFile } from "@/app/core/photos/usecases/draftPhoto";
import type { AppThunk } from "@/app/store/types";

const PENDING_COPIES_KEY = "pendingPhotoCopies";

const pendingCopiesSchema = z.array(
	z.object({
		bagId: z.string().min(1),
		sourceBagId: z.string().min(1),
		/** `updatedAt` of the copied thumbnail. Null if the device had none. */
		thumbnailTimestamp: z.string().nullable(),
	}),
);

type PendingCopy = z.output<typeof pendingCopiesSchema>[number];

function getPhotoKey(bagId: string) {
	return { table: "bags", id: bagId, slot: "photo" } as const;
}

async function findPhoto({ transaction }: JournalWriter, bagId: string) {
	return (await transaction.findAttachments([getPhotoKey(bagId)]))[0];
}

async function updatePendingCopies(
	{ transaction }: JournalWriter,
	update: (copies: PendingCopy[]) => PendingCopy[],
) {
	const copies = await transaction.readValue(PENDING_COPIES_KEY, pendingCopiesSchema);
	await transaction.writeValue(PENDING_COPIES_KEY, update(copies ?? []));
}

/** If the full file of `source` is only on the server, the bag has its thumbnail until `completePhotoCopies` runs. */
export function copyBagPhoto(
	writer: JournalWriter,
	source: AttachmentView,
	bagId: string,
): AppThunk<Promise<void>> {
	return async (dispatch) => {
		const fileName = source.fileName ?? source.thumbnailFileName;
		if (fileName) await writer.setAttachment(getPhotoKey(bagId), await dispatch(copyPhotoFile(fileName)));
		if (source.fileName) return;
		const thumbnailTimestamp = (await findPhoto(writer, bagId))?.updatedAt ?? null;
		await updatePendingCopies(writer, (copies) => [
			...copies,
			{ bagId, sourceBagId: source.id, thumbnailTimestamp },
		]);
	};
}

function completePhotoCopy({ bagId, sourceBagId, thumbnailTimestamp }: PendingCopy): AppThunk<Promise<void>> {
	return async (dispatch) => {
		await dispatch(openAttachment(getPhotoKey(sourceBagId))).catch((error: unknown) => {
			// The source was deleted, so its thumbnail is all that is left.
			if (!hasErrorCode(error, "not_found")) throw error;
		});
		await dispatch(
			writeJournal(async (writer) => {
				await updatePendingCopies(writer, (copies) => copies.filter((copy) => copy.bagId !== bagId));
				const [bag] = await writer.transaction.findRecords([{ table: "bags", id: bagId }]);
				const source = await findPhoto(writer, sourceBagId);
				const isUnchanged = ((await findPhoto(writer, bagId))?.updatedAt ?? null) === thumbnailTimestamp;
				if (source?.fileName && isUnchanged && bag?.deleted_at === null) {
					await dispatch(copyBagPhoto(writer, source, bagId));
				}
			}),
		);
	};
}

/** Downloads and copies the full photos that `copyBagPhoto` lacked. A photo that the user has changed since stays. */
export function completePhotoCopies(): AppThunk<Promise<void>> {
	return async (dispatch, getState, { keyValues }) => {
		const scope = selectJournalScope(getState());
		const copies = await keyValues.readValue(scope, PENDING_COPIES_KEY, pendingCopiesSchema);
		for (const copy of copies ?? []) await dispatch(completePhotoCopy(copy));
	};
}

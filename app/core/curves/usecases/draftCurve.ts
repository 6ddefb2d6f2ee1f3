import { selectJournalScope } from "@/app/core/account/account.selector";
import { buildFileName } from "@/app/core/attachments/attachment.model";
import { getSeenPath } from "@/app/core/attachments/seenPath";
import { DRAFT_FILE_PREFIX } from "@/app/core/attachments/usecases/deleteUnusedAttachmentFiles";
import type { JournalWriter } from "@/app/core/journal/JournalWriter";
import type { ShotDraft } from "@/app/core/shots/shotDraft";
import type { AppThunk } from "@/app/store/types";
import { encodeWeightCurve, type WeightCurve } from "@/contract/weightCurve";

/** Resolves to the draft's `draftCurveFileName`. A second curve for `shotId` replaces the first. */
export function storeDraftCurve(shotId: string, curve: WeightCurve): AppThunk<Promise<string>> {
	return async (_dispatch, getState, { attachmentFiles }) => {
		const fileName = buildFileName(DRAFT_FILE_PREFIX + shotId, "curve");
		await attachmentFiles.writeFile(
			selectJournalScope(getState()).accountId,
			fileName,
			encodeWeightCurve(curve),
		);
		return fileName;
	};
}

/** Attaches a copy of the draft's curve, if it has one. The draft keeps its file, in case the save then fails. */
export function writeDraftCurve(
	writer: JournalWriter,
	{ shotId, values, originalFields }: ShotDraft,
): AppThunk<Promise<void>> {
	return async (_dispatch, getState, { attachmentFiles, ids }) => {
		if (values.draftCurveFileName === null) return;
		const { accountId } = selectJournalScope(getState());
		const bytes = await attachmentFiles.readFile(accountId, values.draftCurveFileName);
		// The user cannot record the curve again, so a missing file must not block the shot.
		if (bytes === null) return;
		const fileName = buildFileName(ids.createId(), "curve");
		await attachmentFiles.writeFile(accountId, fileName, bytes);
		await writer.setAttachment(
			{ table: "shots", id: shotId, slot: "curve" },
			fileName,
			getSeenPath(originalFields, "curve"),
		);
	};
}

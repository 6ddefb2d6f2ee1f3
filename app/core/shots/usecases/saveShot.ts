import { selectJournalScope } from "@/app/core/account/account.selector";
import { writeDraftCurve } from "@/app/core/curves/usecases/draftCurve";
import { RuleViolationError } from "@/app/core/errors/RuleViolationError";
import { pickChangedFields } from "@/app/core/journal/changedFields";
import type { JournalWriter } from "@/app/core/journal/JournalWriter";
import { writeJournal } from "@/app/core/journal/usecases/writeJournal";
import { getOriginalBatchId, resolvePortionBatchId } from "@/app/core/stock/shotPortion";
import type { AppThunk } from "@/app/store/types";

import { getShotDraftKey, type ShotDraft } from "../shotDraft";
import { createShotFormSchema } from "../shotFormSchema";
import type { ShotFormValues } from "../shotFormValues";
import { writeFormPhoto } from "@/app/core/photos/usecases/draftPhoto";
import { deleteDraftFiles } from "./deleteDraftFiles";

const DELETED_PARENT_MESSAGES = {
	bags: "That bag has been deleted. Choose another one.",
	setups: "That setup has been deleted. Choose another one.",
};

async function assertNotDeleted(writer: JournalWriter, table: "bags" | "setups", id: string) {
	const [record] = await writer.transaction.findRecords([{ table, id }]);
	if (record?.deleted_at) throw new RuleViolationError(DELETED_PARENT_MESSAGES[table]);
}

/**
 * Writes the shot and its attachments and deletes its draft, all in one transaction. `draft.values` must be valid.
 * The transaction is queued synchronously, so a read that is dispatched next finds the shot.
 */
export function saveShot(draft: ShotDraft): AppThunk<Promise<void>> {
	return async (dispatch, getState, { bags, clock }) => {
		const { shotId, values, initialValues } = draft;
		const scope = selectJournalScope(getState());
		const schema = createShotFormSchema(draft, () => clock.getTime());
		const savedAt = new Date(clock.getTime()).toISOString();

		function parseFields(formValues: ShotFormValues) {
			const fields = schema.parse(formValues);
			return { ...fields, pulled_at: fields.pulled_at ?? savedAt };
		}

		const formFields = parseFields(values);
		const bagPromise = bags.findBag(scope, formFields.bag_id);

		const writePromise = dispatch(
			writeJournal(async (writer) => {
				const bag = await bagPromise;
				const fields = { ...formFields, portion_batch_id: bag && resolvePortionBatchId(draft, bag) };
				await assertNotDeleted(writer, "bags", fields.bag_id);
				if (fields.setup_id) await assertNotDeleted(writer, "setups", fields.setup_id);

				const edit = draft.isNewShot
					? null
					: {
							originalFields: draft.originalFields,
							changes: pickChangedFields(
								{ ...parseFields(initialValues), portion_batch_id: getOriginalBatchId(draft) },
								fields,
							),
						};
				await writer.saveForm("shots", shotId, { ...fields, author_id: scope.accountId }, edit);
				await dispatch(writeFormPhoto(writer, { table: "shots", id: shotId }, values, draft.originalFields));
				await dispatch(writeDraftCurve(writer, draft));
				await writer.transaction.deleteValue(getShotDraftKey(shotId));
			}),
		);
		await Promise.all([bagPromise, writePromise]);
		await dispatch(deleteDraftFiles(values));
	};
}

import { useEffect, useEffectEvent } from "react";
import { useWatch } from "react-hook-form";

import type { PhotoInputOptions } from "@/app/adapters/primary/react/features/photos/viewModels/usePhotoInput";
import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import type { AttachmentView } from "@/app/core/attachments/attachment.model";
import type { BagFormValues } from "@/app/core/bags/bagForm";
import { deleteBagDraft, recoverBagDraft, storeBagDraft } from "@/app/core/bags/usecases/bagDrafts";
import { pickChangedFields } from "@/app/core/journal/changedFields";
import { logFailure } from "@/app/core/log/usecases/logFailure";

import type { BagFormApi } from "./bagFormApi";

/** Connects `PhotoInput` to the bag form, and resumes the form `formId` if the app was killed behind the camera. */
export function useBagPhoto(
	form: BagFormApi,
	formId: string,
	savedPhoto: AttachmentView | null,
): PhotoInputOptions {
	const dispatch = useAppDispatch();
	const [draftPhotoFileName, isSavedPhotoRemoved] = useWatch({
		control: form.control,
		name: ["draftPhotoFileName", "isSavedPhotoRemoved"],
	});

	function updateValues(changes: Partial<BagFormValues>) {
		form.setValues((values) => ({ ...values, ...changes }), { shouldDirty: true });
	}

	function storeDraft(isPickingPhoto: boolean) {
		const changes = pickChangedFields<Partial<BagFormValues>>(
			{ ...form.formState.defaultValues },
			form.getValues(),
		);
		return dispatch(storeBagDraft({ formId, changes, isPickingPhoto }));
	}

	const restoreValues = useEffectEvent(updateValues);
	useEffect(() => {
		const logError = (error: unknown) => dispatch(logFailure("bag draft", error));
		dispatch(recoverBagDraft(formId))
			.then((changes) => changes && restoreValues(changes))
			.catch(logError);
		return () => void dispatch(deleteBagDraft(formId)).catch(logError);
	}, [dispatch, formId]);

	return {
		recordLabel: "Bag",
		values: { draftPhotoFileName, isSavedPhotoRemoved },
		savedPhoto,
		onChange: updateValues,
		onPickStart: () => storeDraft(true),
		onPickEnd: () => storeDraft(false),
	};
}

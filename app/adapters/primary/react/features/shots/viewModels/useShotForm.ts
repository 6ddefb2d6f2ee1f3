import { useEffect, useRef, useState } from "react";
import { Keyboard } from "react-native";

import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { useDiscardGuard } from "@/app/adapters/primary/react/ui/useDiscardGuard";
import { logFailure } from "@/app/core/log/usecases/logFailure";
import { hasUnsavedChanges } from "@/app/core/shots/shotDraft";
import { prefetchShotDetail } from "@/app/core/shots/usecases/prefetchShotDetail";
import { saveShot } from "@/app/core/shots/usecases/saveShot";
import { storeShotDraft } from "@/app/core/shots/usecases/storeShotDraft";

import { useDiscardDraft } from "./useDiscardDraft";
import type { ShotEditor } from "./useShotEditor";

const SAVE_FAILURE_MESSAGE = "This shot couldn’t be saved. What you entered is still here, so try again.";

/** The lifecycle of the shot form: it stores a draft on every change, until the shot is saved or discarded. */
export function useShotForm(editor: ShotEditor) {
	const dispatch = useAppDispatch();
	const navigation = useStackNavigation();
	const discardStoredDraft = useDiscardDraft();
	const [isDirty, setIsDirty] = useState(() => hasUnsavedChanges(editor.getDraft()));
	// A change that arrives after Save or Discard must not store the draft again.
	const isClosedRef = useRef(false);

	useEffect(() => {
		function storeDraft() {
			if (isClosedRef.current) return;
			const currentDraft = editor.getDraft();
			setIsDirty(hasUnsavedChanges(currentDraft));
			// On a storage failure the form still holds its values, and Save reports the failure.
			dispatch(storeShotDraft(currentDraft)).catch((error: unknown) =>
				dispatch(logFailure("draft save", error)),
			);
		}
		return editor.form.subscribe({ formState: { values: true }, callback: storeDraft });
	}, [dispatch, editor]);

	async function discardDraft() {
		isClosedRef.current = true;
		await discardStoredDraft(editor.getDraft());
	}

	const guard = useDiscardGuard(isDirty, { onDiscard: discardDraft });

	async function saveValidShot(bagId: string) {
		isClosedRef.current = true;
		try {
			// The database runs requests in order, so Shot detail's reads follow the write and precede every refresh.
			await Promise.all([
				dispatch(saveShot(editor.getDraft())),
				dispatch(prefetchShotDetail(editor.shotId, bagId)).summary,
			]);
		} catch (error) {
			isClosedRef.current = false;
			throw error;
		}
		Keyboard.dismiss();
		guard.allowLeave();
		navigation.popTo("ShotDetail", { shotId: editor.shotId });
	}

	const save = useAsyncAction(async () => {
		await editor.waitForSelections();
		if (isClosedRef.current) return;
		const { data: fields } = editor.schema.safeParse(editor.form.getValues());
		// handleSubmit re-renders every input, so it runs only to show the errors.
		if (fields) await saveValidShot(fields.bag_id);
		else await editor.form.handleSubmit(() => undefined)();
	}, SAVE_FAILURE_MESSAGE);

	return {
		editor,
		isDirty,
		submitForm: save.runAction,
		isSaving: save.isRunning,
		saveErrorMessage: save.errorMessage,
		discardDraft,
		discardSheetProps: guard.sheetProps,
	};
}

export type ShotFormState = ReturnType<typeof useShotForm>;

import { zodResolver } from "@hookform/resolvers/zod";
import { useMemo } from "react";
import { useForm } from "react-hook-form";
import { shallowEqual } from "react-redux";

import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useToast } from "@/app/adapters/primary/react/ui/Toast";
import { TaskQueue } from "@/app/core/concurrency/TaskQueue";
import { getCurrentTime } from "@/app/core/device/usecases/clock";
import { logFailure } from "@/app/core/log/usecases/logFailure";
import type { ShotDraft } from "@/app/core/shots/shotDraft";
import { createShotFormSchema } from "@/app/core/shots/shotFormSchema";
import type { ShotFormValues } from "@/app/core/shots/shotFormValues";
import {
	type FormChangesThunk,
	loadBagChanges,
	loadSetupChanges,
} from "@/app/core/shots/usecases/prefillShotForm";

type LoadChanges = (draft: ShotDraft) => FormChangesThunk;

/** The shot form's state and edit actions. Its identity is stable: each input subscribes to its own value. */
export function useShotEditor(draft: ShotDraft) {
	const dispatch = useAppDispatch();
	const { showErrorToast } = useToast();
	const schema = useMemo(
		() => createShotFormSchema(draft, () => dispatch(getCurrentTime())),
		[dispatch, draft],
	);
	const form = useForm({
		defaultValues: draft.values,
		resolver: zodResolver(schema),
		shouldFocusError: false,
	});

	return useMemo(() => {
		const selectionQueue = new TaskQueue();

		function getDraft(): ShotDraft {
			return { ...draft, values: form.getValues() };
		}

		/** Re-renders every input, so a keystroke goes through its input's own controller instead. */
		function updateValues(changes: Partial<ShotFormValues>) {
			form.setValues(changes);
			if (form.formState.submitCount > 0) void form.trigger();
		}

		/** Changes derived from outdated values would overwrite newer input, so they are loaded again. */
		async function applyChanges(loadChanges: LoadChanges): Promise<void> {
			const sourceDraft = getDraft();
			const changes = await dispatch(loadChanges(sourceDraft));
			if (shallowEqual(sourceDraft.values, form.getValues())) updateValues(changes);
			else await applyChanges(loadChanges);
		}

		async function enqueueSelection(loadChanges: LoadChanges): Promise<void> {
			try {
				await selectionQueue.runTask(() => applyChanges(loadChanges));
			} catch (error) {
				dispatch(logFailure("shot pre-fill", error));
				showErrorToast("That couldn’t be loaded. Try again.");
			}
		}

		return {
			form,
			schema,
			shotId: draft.shotId,
			isNewShot: draft.isNewShot,
			temperatureUnit: draft.temperatureUnit,
			getDraft,
			updateValues,

			/** Suggested inputs count as pre-filled, so another bag or grinder replaces them. */
			applySuggestedValues(suggestedValues: Partial<ShotFormValues>) {
				const { touchedInputs, isGrindTyped } = form.getValues();
				updateValues({
					...suggestedValues,
					touchedInputs: touchedInputs.filter((name) => !(name in suggestedValues)),
					isGrindTyped: isGrindTyped && suggestedValues.grind === undefined,
				});
			},

			async selectBag(bagId: string) {
				if (draft.isNewShot) await enqueueSelection((sourceDraft) => loadBagChanges(bagId, sourceDraft));
				else updateValues({ bag_id: bagId });
			},

			selectSetup(setupId: string | null) {
				return enqueueSelection((sourceDraft) => loadSetupChanges(setupId, sourceDraft));
			},

			/** Resolves once the form's values include every bag and setup selected so far. */
			waitForSelections: () => selectionQueue.runTask(async () => undefined),
		};
	}, [dispatch, draft, form, schema, showErrorToast]);
}

export type ShotEditor = ReturnType<typeof useShotEditor>;

import { zodResolver } from "@hookform/resolvers/zod";
import { useMemo } from "react";
import { useForm } from "react-hook-form";

import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useToast } from "@/app/adapters/primary/react/ui/Toast";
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
		function getDraft(): ShotDraft {
			return { ...draft, values: form.getValues() };
		}

		/** Re-renders every input, so a keystroke goes through its input's own controller instead. */
		function updateValues(changes: Partial<ShotFormValues>) {
			form.setValues(changes);
			if (form.formState.submitCount > 0) void form.trigger();
		}

		function loadChanges(changesThunk: FormChangesThunk): Promise<void> {
			return dispatch(changesThunk).then(updateValues, (error: unknown) => {
				dispatch(logFailure("shot pre-fill", error));
				showErrorToast("That couldn’t be loaded. Try again.");
			});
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
				if (draft.isNewShot) await loadChanges(loadBagChanges(bagId, getDraft()));
				else updateValues({ bag_id: bagId });
			},

			selectSetup(setupId: string | null) {
				return loadChanges(loadSetupChanges(setupId, getDraft()));
			},
		};
	}, [dispatch, draft, form, schema, showErrorToast]);
}

export type ShotEditor = ReturnType<typeof useShotEditor>;

import { usePreventRemove } from "@react-navigation/native";
import { impactAsync } from "expo-haptics";

import { useDiscardDraft } from "@/app/adapters/primary/react/features/shots/viewModels/useDiscardDraft";
import type { ShotEntry } from "@/app/adapters/primary/react/features/shots/viewModels/useShotEntry";
import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useDiscardGuard } from "@/app/adapters/primary/react/ui/useDiscardGuard";
import { cancelBrewSession, stopBrewSession } from "@/app/core/brew/usecases/brewSession";
import { requiresFullForm } from "@/app/core/brew/usecases/requiresFullForm";
import { hasUnsavedChanges, type ShotDraft } from "@/app/core/shots/shotDraft";

export function useBrewTimer({ draft, previousView, showView, startTimer }: ShotEntry) {
	const dispatch = useAppDispatch();
	const discardDraft = useDiscardDraft();
	const returnsToForm = previousView === "form";

	function showResult(stoppedDraft: ShotDraft) {
		if (stoppedDraft.brewSession) return;
		void impactAsync();
		showView(dispatch(requiresFullForm(stoppedDraft)) ? "form" : "result", stoppedDraft);
	}

	function openForm() {
		showView("form", dispatch(cancelBrewSession(draft)));
	}

	usePreventRemove(returnsToForm, openForm);
	const guard = useDiscardGuard(!returnsToForm && hasUnsavedChanges(draft), {
		onDiscard: () => discardDraft(draft),
	});

	return {
		startTimer: () => startTimer(draft),
		stopTimer: () => showResult(dispatch(stopBrewSession(draft))),
		showResult,
		resetTimer: () => showView("timer", dispatch(cancelBrewSession(draft))),
		openForm,
		discardSheetProps: guard.sheetProps,
	};
}

export type BrewTimerActions = ReturnType<typeof useBrewTimer>;

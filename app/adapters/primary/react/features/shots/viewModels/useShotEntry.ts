import { impactAsync } from "expo-haptics";
import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

import { useScaleConnection } from "@/app/adapters/primary/react/features/scale/viewModels/useScaleConnection";
import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { startBrewSession } from "@/app/core/brew/usecases/brewSession";
import type { ShotDraft } from "@/app/core/shots/shotDraft";
import { refreshShotDrafts } from "@/app/core/shots/usecases/storeShotDraft";

type EntryView = "form" | "timer" | "result";

interface EntryState {
	view: EntryView;
	previousView: EntryView | null;
	/** The draft as `view` received it. */
	draft: ShotDraft;
}

/** Passes one draft between the form, the timer and the timer's result. Only one of them is mounted at a time. */
export function useShotEntry(openedDraft: ShotDraft, opensTimer = false) {
	const dispatch = useAppDispatch();
	const [state, setState] = useState<EntryState>({
		view: opensTimer || openedDraft.brewSession ? "timer" : "form",
		previousView: null,
		draft: openedDraft,
	});
	// A new shot's form connects too, so that the scale is ready when it starts the timer.
	const scale = useScaleConnection(openedDraft.isNewShot || state.view === "timer");

	useEffect(() => () => void dispatch(refreshShotDrafts()), [dispatch]);

	function showView(view: EntryView, draft: ShotDraft) {
		setState({ view, draft, previousView: view === state.view ? state.previousView : state.view });
	}

	function startTimer(draft: ShotDraft): ShotDraft {
		const startedDraft = dispatch(startBrewSession(draft));
		scale?.tare();
		showView("timer", startedDraft);
		Keyboard.dismiss();
		void impactAsync();
		return startedDraft;
	}

	return { ...state, scale, showView, startTimer };
}

export type ShotEntry = ReturnType<typeof useShotEntry>;

import { impactAsync } from "expo-haptics";
import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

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

	useEffect(() => () => void dispatch(refreshShotDrafts()), [dispatch]);

	function showView(view: EntryView, draft: ShotDraft) {
		setState({ view, draft, previousView: view === state.view ? state.previousView : state.view });
	}

	function startTimer(draft: ShotDraft) {
		showView("timer", dispatch(startBrewSession(draft)));
		Keyboard.dismiss();
		void impactAsync();
	}

	return { ...state, showView, startTimer };
}

export type ShotEntry = ReturnType<typeof useShotEntry>;

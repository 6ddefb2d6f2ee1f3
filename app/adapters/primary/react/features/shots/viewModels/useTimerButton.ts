import { impactAsync } from "expo-haptics";
import { useRef } from "react";
import { useWatch } from "react-hook-form";

import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { getCurrentTime } from "@/app/core/device/usecases/clock";

import type { ShotEditor } from "./useShotEditor";

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Ignores the second tap of a double tap, which would undo the first and overwrite Time. */
export function useTimerButton(editor: ShotEditor) {
	const dispatch = useAppDispatch();
	const startedAtMs = useWatch({ control: editor.form.control, name: "timerStartedAtMs" });
	const lastToggleTimeMsRef = useRef(0);

	function toggleTimer() {
		const timeMs = dispatch(getCurrentTime());
		if (Math.abs(timeMs - lastToggleTimeMsRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
		lastToggleTimeMsRef.current = timeMs;

		void impactAsync();
		if (startedAtMs === null) editor.startTimer();
		else editor.stopTimer();
	}

	return { startedAtMs, toggleTimer };
}

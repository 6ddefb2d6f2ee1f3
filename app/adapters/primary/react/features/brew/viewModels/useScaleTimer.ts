import { useEffect, useEffectEvent, useState } from "react";
import { Vibration } from "react-native";

import { useScaleState } from "@/app/adapters/primary/react/features/scale/viewModels/useScaleConnection";
import type { ShotEntry } from "@/app/adapters/primary/react/features/shots/viewModels/useShotEntry";
import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import type { BrewSession } from "@/app/core/brew/brew.model";
import { saveWeighedDose, startDripSession } from "@/app/core/brew/usecases/brewSession";
import { stopScaleSession } from "@/app/core/brew/usecases/stopScaleSession";
import { convertToDose, hasStoppedNearDose } from "@/app/core/scale/dose";
import type { ScaleConnection } from "@/app/core/scale/ScaleConnection";
import { type TrackedShot, UNSTARTED_SHOT } from "@/app/core/scale/ShotTracker";
import { createShotTracker } from "@/app/core/scale/usecases/createShotTracker";

import type { BrewPlan } from "./useBrewPlan";
import type { BrewTimerActions } from "./useBrewTimer";

export interface ScaleTimerProps {
	scale: ScaleConnection;
	entry: ShotEntry;
	plan: BrewPlan;
	timer: BrewTimerActions;
}

/** Renders on every sample. The draft changes only when the shot starts and ends. */
export function useScaleTimer({ scale, entry, plan: { recipe }, timer }: ScaleTimerProps) {
	const dispatch = useAppDispatch();
	const { draft, showView } = entry;
	const session = draft.brewSession;
	const targetGrams = recipe?.yield_g ?? null;
	const scaleState = useScaleState(scale);
	const [tracker, setTracker] = useState(() => dispatch(createShotTracker(session, targetGrams)));
	const [sample, setSample] = useState({ tracker, shot: UNSTARTED_SHOT });
	const shot = sample.tracker === tracker ? sample.shot : UNSTARTED_SHOT;

	const isStartedByDrip = session?.isStartedByDrip ?? false;
	const mayBeDose = isPossibleDose(shot);
	const isStopDue = shot.secondsUntilStop === 0 && shot.phase === "pouring";
	const weighedDose =
		!session || mayBeDose ? convertToDose(mayBeDose ? shot.netGrams : scaleState.grams) : null;

	function isPossibleDose(candidate: TrackedShot): boolean {
		return isStartedByDrip && recipe !== null && hasStoppedNearDose(candidate, recipe.dose_g);
	}

	function restartTracker(nextSession: BrewSession | null) {
		setTracker(dispatch(createShotTracker(nextSession, targetGrams)));
	}

	function resetTimer() {
		timer.resetTimer();
		restartTracker(null);
	}

	async function stopTimer() {
		timer.showResult(await dispatch(stopScaleSession(draft, tracker)));
	}

	const handlePhaseChange = useEffectEvent((nextShot: TrackedShot) => {
		if (nextShot.phase === "pouring") {
			if (!session) showView("timer", dispatch(startDripSession(draft, nextShot.timeSeconds)));
		} else if (nextShot.phase === "waiting") {
			// The weight that started the timer has left the scale.
			if (isStartedByDrip) resetTimer();
		} else if (!isPossibleDose(nextShot)) {
			void stopTimer();
		}
	});

	useEffect(() => {
		let previousPhase = UNSTARTED_SHOT.phase;
		return scale.subscribe(() => {
			const nextShot = tracker.addSample(scale.getState().grams);
			setSample({ tracker, shot: nextShot });
			if (nextShot.phase !== previousPhase) handlePhaseChange(nextShot);
			previousPhase = nextShot.phase;
		});
	}, [scale, tracker]);
	useEffect(() => {
		// A haptic tap is too faint for a phone that lies on the counter.
		if (isStopDue) Vibration.vibrate();
	}, [isStopDue]);

	return {
		scaleState,
		shot,
		mayBeDose,
		isStopDue,
		weighedDose,
		saveDose(doseGrams: number) {
			showView("timer", dispatch(saveWeighedDose(draft, doseGrams)));
			restartTracker(null);
		},
		startTimer() {
			// After the first drip, a restart would lose the coffee in the cup and pass for the pump's start.
			if (tracker.isPourStarting) showView("timer", dispatch(startDripSession(draft, 0)));
			else restartTracker(timer.startTimer().brewSession);
		},
		tareScale() {
			// The detector would read a tare of the first drops as the end of a bump.
			if (tracker.isPourStarting) return;
			tracker.recordSentTare();
			scale.tare();
		},
		stopTimer,
		resetTimer,
	};
}

export type ScaleTimerModel = ReturnType<typeof useScaleTimer>;

import { type ReactNode, use } from "react";

import type { Action } from "@/app/adapters/primary/react/ui/Button";
import { ButtonPair } from "@/app/adapters/primary/react/ui/ButtonPair";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { FigureRow } from "@/app/adapters/primary/react/ui/FigureRow";
import { IconButton } from "@/app/adapters/primary/react/ui/IconButton";
import { StackScreen } from "@/app/adapters/primary/react/ui/StackScreen";
import { WorkspaceNameContext } from "@/app/adapters/primary/react/ui/WorkspaceNameContext";
import type { BrewPhase, BrewSession } from "@/app/core/brew/brew.model";
import { formatRatio } from "@/contract/ratio";

import { buildRecipeFigures } from "../brewText";
import { useBrewClock } from "../viewModels/useBrewClock";
import type { BrewPlan } from "../viewModels/useBrewPlan";
import { TimerDisplay } from "./TimerDisplay";

interface TimerScreenProps {
	session: BrewSession | null;
	plan: BrewPlan;
	timer: Record<"startTimer" | "stopTimer" | "resetTimer" | "openForm", () => void>;
	scaleStatus?: ReactNode;
	/** Replaces the clock while a scale measures the shot. */
	scaleView?: { display: ReactNode; prompt: ReactNode; canTare: boolean; onTare: () => void };
}

/** Renders on every tick. */
export function TimerScreen({ session, plan, timer, scaleStatus, scaleView }: TimerScreenProps) {
	const { phase, elapsedSeconds } = useBrewClock(session);
	const workspaceName = use(WorkspaceNameContext);
	const { recipe } = plan;
	const activeScaleView = phase === "expired" ? undefined : scaleView;
	const resetAction = { label: "Reset", onPress: timer.resetTimer };
	const actions: Record<BrewPhase, { secondary: Action; primary: Action }> = {
		ready: {
			secondary: { label: "Edit", onPress: timer.openForm },
			primary: { label: "Start timer", icon: "play", onPress: timer.startTimer },
		},
		running: {
			secondary: resetAction,
			primary: { label: "Stop timer", icon: "stop", onPress: timer.stopTimer },
		},
		expired: { secondary: resetAction, primary: { label: "Enter the time", onPress: timer.stopTimer } },
	};
	const { primary, secondary } = actions[phase];
	const tareAction = activeScaleView && {
		label: "Tare",
		disabled: !activeScaleView.canTare,
		onPress: activeScaleView.onTare,
	};
	return (
		<StackScreen
			title={plan.coffeeName}
			subtitle={workspaceName}
			leading="close"
			trailing={tareAction && session && <IconButton icon="refresh" {...resetAction} />}
			footer={
				<>
					{activeScaleView?.prompt}
					<ButtonPair isTall primary={primary} secondary={tareAction ?? secondary} />
				</>
			}
		>
			{scaleStatus}
			{activeScaleView?.display ?? (
				<>
					<TimerDisplay phase={phase} elapsedSeconds={elapsedSeconds} target={plan.timeTarget} />
					{recipe && (
						<Card aria-label="Recipe">
							<FigureRow
								figures={[
									...buildRecipeFigures(recipe, { yield_g: recipe.yield_g }),
									{ label: "Ratio", value: formatRatio(recipe) },
								]}
							/>
						</Card>
					)}
				</>
			)}
		</StackScreen>
	);
}

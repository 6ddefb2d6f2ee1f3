import { use } from "react";

import type { ShotEntry } from "@/app/adapters/primary/react/features/shots/viewModels/useShotEntry";
import type { Action } from "@/app/adapters/primary/react/ui/Button";
import { ButtonPair } from "@/app/adapters/primary/react/ui/ButtonPair";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { DiscardSheet } from "@/app/adapters/primary/react/ui/DiscardSheet";
import { FigureRow } from "@/app/adapters/primary/react/ui/FigureRow";
import { StackScreen } from "@/app/adapters/primary/react/ui/StackScreen";
import { WorkspaceNameContext } from "@/app/adapters/primary/react/ui/WorkspaceNameContext";
import type { BrewPhase, BrewSession } from "@/app/core/brew/brew.model";
import type { FormSuggestionParams } from "@/app/core/dialIn/formSuggestionRequest";
import { formatRatio } from "@/contract/ratio";

import { buildRecipeFigures } from "../brewText";
import { useBrewClock } from "../viewModels/useBrewClock";
import { type BrewPlan, useBrewPlan } from "../viewModels/useBrewPlan";
import { useBrewTimer } from "../viewModels/useBrewTimer";
import { TimerDisplay } from "./TimerDisplay";

type PhaseActions = Record<BrewPhase, { secondary: Action; primary: Action }>;

export function BrewTimer({ entry, params }: { entry: ShotEntry; params: FormSuggestionParams }) {
	const plan = useBrewPlan(entry.draft, params);
	const timer = useBrewTimer(entry);
	const resetAction = { label: "Reset", onPress: timer.resetTimer };
	const actions: PhaseActions = {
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
	return (
		<>
			<TimerScreen session={entry.draft.brewSession} plan={plan} actions={actions} />
			<DiscardSheet
				title="Discard this shot?"
				message="It hasn’t been saved."
				cancelLabel="Keep it"
				{...timer.discardSheetProps}
			/>
		</>
	);
}

interface TimerScreenProps {
	session: BrewSession | null;
	plan: BrewPlan;
	actions: PhaseActions;
}

/** The part that renders on every tick. */
function TimerScreen({ session, plan: { coffeeName, recipe, timeTarget }, actions }: TimerScreenProps) {
	const { phase, elapsedSeconds } = useBrewClock(session);
	const workspaceName = use(WorkspaceNameContext);
	return (
		<StackScreen
			title={coffeeName}
			subtitle={workspaceName}
			leading="close"
			footer={<ButtonPair isTall {...actions[phase]} />}
		>
			<TimerDisplay phase={phase} elapsedSeconds={elapsedSeconds} target={timeTarget} />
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
		</StackScreen>
	);
}

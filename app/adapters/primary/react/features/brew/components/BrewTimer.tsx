import type { ShotEntry } from "@/app/adapters/primary/react/features/shots/viewModels/useShotEntry";
import { DiscardSheet } from "@/app/adapters/primary/react/ui/DiscardSheet";
import type { FormSuggestionParams } from "@/app/core/dialIn/formSuggestionRequest";

import { useBrewPlan } from "../viewModels/useBrewPlan";
import { useBrewTimer } from "../viewModels/useBrewTimer";
import { ScaleTimer } from "./ScaleTimer";
import { TimerScreen } from "./TimerScreen";

export function BrewTimer({ entry, params }: { entry: ShotEntry; params: FormSuggestionParams }) {
	const plan = useBrewPlan(entry.draft, params);
	const timer = useBrewTimer(entry);
	return (
		<>
			{entry.scale ? (
				<ScaleTimer scale={entry.scale} entry={entry} plan={plan} timer={timer} />
			) : (
				<TimerScreen session={entry.draft.brewSession} plan={plan} timer={timer} />
			)}
			<DiscardSheet
				title="Discard this shot?"
				message="It hasn’t been saved."
				cancelLabel="Keep it"
				{...timer.discardSheetProps}
			/>
		</>
	);
}

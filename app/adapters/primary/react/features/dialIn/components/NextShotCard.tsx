import { useOpenScreen } from "@/app/adapters/primary/react/hooks/useOpenScreen";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import type { Suggestion } from "@/app/core/dialIn/dialIn.model";

import { SuggestionCard } from "./SuggestionCard";

export function NextShotCard({ bagId, suggestion }: { bagId: string; suggestion: Suggestion }) {
	const { openShot, openShotForm } = useOpenScreen();
	const { kind, shotId, recipe, recipeSource } = suggestion;
	return (
		<SuggestionCard suggestion={suggestion}>
			{kind === "recordTaste" ? (
				<Button variant="accent" size="compact" label="Add taste" onPress={() => openShot(shotId, bagId)} />
			) : (
				<Button
					size="compact"
					label="Try it"
					onPress={() => openShotForm({ bagId, recipe, recipeSource, suggestionShotId: shotId })}
				/>
			)}
		</SuggestionCard>
	);
}

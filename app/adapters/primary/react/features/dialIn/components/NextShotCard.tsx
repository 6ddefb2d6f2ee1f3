import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import type { Suggestion } from "@/app/core/dialIn/dialIn.model";

import { SuggestionCard } from "./SuggestionCard";

export function NextShotCard({ bagId, suggestion }: { bagId: string; suggestion: Suggestion }) {
	const navigation = useStackNavigation();
	const { kind, shotId, recipe, recipeSource } = suggestion;
	return (
		<SuggestionCard suggestion={suggestion}>
			{kind === "recordTaste" ? (
				<Button
					variant="accent"
					size="compact"
					label="Add taste"
					onPress={() => navigation.navigate("ShotDetail", { shotId })}
				/>
			) : (
				<Button
					size="compact"
					label="Try it"
					onPress={() =>
						navigation.navigate("ShotForm", { bagId, recipe, recipeSource, suggestionShotId: shotId })
					}
				/>
			)}
		</SuggestionCard>
	);
}

import { useNoShotsText } from "@/app/adapters/primary/react/features/sync/viewModels/useFirstSyncStatus";
import { useOpenScreen } from "@/app/adapters/primary/react/hooks/useOpenScreen";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { describeRecipeSource } from "@/app/core/shots/previousShots";

import type { BagDetail } from "../viewModels/useBagDetail";
import { RecipeCard } from "./RecipeCard";
import { RepeatShotButton } from "./RepeatShotButton";

/** The latest recipe, followed by the best-rated one when that is another shot. */
export function BagRecipes({
	bag,
	latestShot,
	bestShot,
	accountId,
	setups,
	dialIn: { suggestion },
}: BagDetail) {
	const { openShotForm } = useOpenScreen();
	const noShotsText = useNoShotsText();

	if (!latestShot) {
		return (
			<Card aria-label="Latest recipe">
				<Eyebrow role="heading">Latest recipe</Eyebrow>
				<Text variant="subheading">{noShotsText}</Text>
				{bag.status !== "completed" && (
					<Button label="Pull the first shot" onPress={() => openShotForm({ bagId: bag.id })} />
				)}
			</Card>
		);
	}

	return (
		<>
			<RecipeCard title="Latest recipe" shot={latestShot} setups={setups}>
				{bestShot?.id === latestShot.id && bag.shotCount > 1 && (
					<Text variant="detailStrong" tone="balanced">
						Also {bestShot.author_id === accountId ? "your" : "the"} best shot from this bag
					</Text>
				)}
				<RepeatShotButton
					variant={bag.status === "completed" ? "secondary" : "primary"}
					label="Pull this again"
					bag={bag}
					shot={latestShot}
					recipeSource={describeRecipeSource(latestShot, "last", accountId)}
				/>
				{suggestion?.kind === "keep" && bag.status !== "completed" && (
					<Text testID="keep-advice" variant="detail" tone="soft">
						{suggestion.headline}. {suggestion.reason} {suggestion.expectation}
					</Text>
				)}
			</RecipeCard>
			{bestShot && bestShot.id !== latestShot.id && (
				<RecipeCard title="Best shot" shot={bestShot} setups={setups}>
					<RepeatShotButton
						variant="accent"
						size="compact"
						label="Repeat best shot"
						bag={bag}
						shot={bestShot}
						recipeSource={describeRecipeSource(bestShot, "best", accountId)}
					/>
				</RecipeCard>
			)}
		</>
	);
}

import { useState } from "react";

import { useOpenScreen } from "@/app/adapters/primary/react/hooks/useOpenScreen";
import { Button, type ButtonProps } from "@/app/adapters/primary/react/ui/Button";
import { Sheet } from "@/app/adapters/primary/react/ui/Sheet";
import type { Bag } from "@/app/core/bags/bags.gateway";
import { pickRecipe } from "@/app/core/shots/recipe";
import type { Shot } from "@/app/core/shots/shots.gateway";

import { useBagStatusActions } from "../viewModels/useBagStatusActions";

interface RepeatShotButtonProps extends Pick<ButtonProps, "label" | "variant" | "size"> {
	bag: Bag;
	shot: Shot;
	recipeSource: string;
}

/** Opens a new shot with the recipe of `shot`. A completed bag takes no shot, so it asks which bag to use. */
export function RepeatShotButton({ bag, shot, recipeSource, ...buttonProps }: RepeatShotButtonProps) {
	const { openShotForm } = useOpenScreen();
	const { reopenAction } = useBagStatusActions(bag);
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const recipe = pickRecipe(shot);

	function pullFromThisBag() {
		openShotForm({ bagId: bag.id, recipe, recipeSource });
	}

	function pullFromAnotherBag() {
		setIsSheetOpen(false);
		openShotForm({ recipe, recipeSource: `from ${bag.name}` });
	}

	async function reopenAndPull() {
		setIsSheetOpen(false);
		const isReopened = await reopenAction.onPress();
		if (isReopened) pullFromThisBag();
	}

	return (
		<>
			<Button
				{...buttonProps}
				onPress={bag.status === "completed" ? () => setIsSheetOpen(true) : pullFromThisBag}
			/>
			<Sheet
				isOpen={isSheetOpen}
				onClose={() => setIsSheetOpen(false)}
				title="This bag is completed"
				message="Use its recipe with another bag, or reopen it if there is coffee left."
			>
				<Button label="Use another bag" onPress={pullFromAnotherBag} />
				<Button variant="secondary" label="Reopen and pull" onPress={reopenAndPull} />
				<Button variant="link" label="Cancel" onPress={() => setIsSheetOpen(false)} />
			</Sheet>
		</>
	);
}

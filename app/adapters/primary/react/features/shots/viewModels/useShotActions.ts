import { useState } from "react";

import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import { useOpenScreen } from "@/app/adapters/primary/react/hooks/useOpenScreen";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { useToast } from "@/app/adapters/primary/react/ui/Toast";
import { pickRecipe } from "@/app/core/shots/recipe";
import type { Shot } from "@/app/core/shots/shots.gateway";
import { deleteShot } from "@/app/core/shots/usecases/deleteShot";

export function useShotActions(shot: Shot) {
	const dispatch = useAppDispatch();
	const navigation = useStackNavigation();
	const { openShotForm } = useOpenScreen();
	const { showToast } = useToast();
	const [openSheet, setOpenSheet] = useState<"share" | "delete" | null>(null);

	const deletion = useAsyncAction(async () => {
		await dispatch(deleteShot(shot.id));
		setOpenSheet(null);
		navigation.goBack();
		showToast("Shot deleted");
	}, "This shot couldn’t be deleted. Try again.");

	return {
		openSheet,
		setOpenSheet,
		editShot: () => openShotForm({ shotId: shot.id }),
		duplicateShot: () =>
			openShotForm({
				bagId: shot.bag_id,
				recipe: pickRecipe(shot),
				recipeSource: "duplicated",
				drink: shot.drink ?? "",
			}),
		deletion,
	};
}

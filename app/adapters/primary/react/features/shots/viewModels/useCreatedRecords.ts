import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import type { ScreenProps, StackRoutes } from "@/app/adapters/primary/react/navigation/routes";

import type { ShotEditor } from "./useShotEditor";

/** Selects a bag or setup that was added from its picker, and clears the param, since the form can mount again. */
export function useCreatedRecords(
	editor: ShotEditor,
	{ createdBagId, createdSetupId }: StackRoutes["ShotForm"],
) {
	const navigation = useNavigation<ScreenProps<"ShotForm">["navigation"]>();

	useEffect(() => {
		if (!createdBagId) return;
		void editor.selectBag(createdBagId);
		navigation.setParams({ createdBagId: undefined });
	}, [createdBagId, editor, navigation]);

	useEffect(() => {
		if (!createdSetupId) return;
		void editor.selectSetup(createdSetupId);
		navigation.setParams({ createdSetupId: undefined });
	}, [createdSetupId, editor, navigation]);
}

import { useIsFocused } from "@react-navigation/native";
import { Activity, useEffect, useState } from "react";

import { FormScreen } from "@/app/adapters/primary/react/ui/FormScreen";
import { DEFAULT_TEMPERATURE_UNIT } from "@/app/core/preferences/temperatureUnit";
import type { ShotDraft } from "@/app/core/shots/shotDraft";
import { BLANK_SHOT_VALUES } from "@/app/core/shots/shotFormValues";

import { useShotEditor } from "../../viewModels/useShotEditor";
import { BagAndSetupSection } from "./BagAndSetupSection";
import { CompassInput } from "./CompassInput";
import { RecipeSection } from "./RecipeSection";

/**
 * Modules are evaluated at their first use, which for the shot form would be the user's tap. This renders its first
 * screenful once while the app is idle. A hidden Activity renders at the lowest priority, and runs no effect.
 */
export function ShotFormPreloader() {
	const isFocused = useIsFocused();
	const [status, setStatus] = useState<"waiting" | "rendering" | "done">("waiting");

	useEffect(() => {
		if (status === "done") return;
		const idleRequest = requestIdleCallback(() => setStatus(status === "waiting" ? "rendering" : "done"));
		return () => cancelIdleCallback(idleRequest);
	}, [status]);

	if (status !== "rendering" || !isFocused) return null;
	return (
		<Activity mode="hidden">
			<BlankShotForm />
		</Activity>
	);
}

function createBlankDraft(): ShotDraft {
	return {
		shotId: "",
		isNewShot: true,
		temperatureUnit: DEFAULT_TEMPERATURE_UNIT,
		originalFields: {},
		initialValues: BLANK_SHOT_VALUES,
		values: BLANK_SHOT_VALUES,
		brewSession: null,
		updatedAt: "",
	};
}

function BlankShotForm() {
	const editor = useShotEditor(createBlankDraft());
	return (
		<FormScreen title="">
			<BagAndSetupSection editor={editor} />
			<RecipeSection editor={editor} inputNotes={{}} />
			<CompassInput editor={editor} />
		</FormScreen>
	);
}

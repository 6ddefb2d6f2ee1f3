import { useIsFocused } from "@react-navigation/native";
import { Activity, useEffect, useState } from "react";

import { DEFAULT_TEMPERATURE_UNIT } from "@/app/core/preferences/temperatureUnit";
import type { ShotDraft } from "@/app/core/shots/shotDraft";
import { BLANK_SHOT_VALUES } from "@/app/core/shots/shotFormValues";

import { OpenedShot } from "./OpenedShot";

/**
 * Modules are evaluated at their first use, which for the shot form would be the user's tap. This renders a blank
 * form until the app is next idle. A hidden Activity renders at the lowest priority, and runs no effect.
 */
export function ShotFormPreloader() {
	const isFocused = useIsFocused();
	const [isComplete, setIsComplete] = useState(false);

	useEffect(() => {
		const idleRequest = requestIdleCallback(() => setIsComplete(true));
		return () => cancelIdleCallback(idleRequest);
	}, []);

	if (isComplete || !isFocused) return null;
	return (
		<Activity mode="hidden">
			<OpenedShot
				draft={createBlankDraft()}
				isRestored={false}
				title=""
				params={{}}
				onReopen={() => undefined}
			/>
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

import { useIsFocused } from "@react-navigation/native";
import { Activity, memo, useEffect, useState } from "react";

import { ErrorBoundary } from "@/app/adapters/primary/react/ui/ErrorBoundary";

import { useOpenedShotForm } from "../../viewModels/useOpenedShotForm";
import { OpenedShot } from "./OpenedShot";

// Restoring a draft can write to it.
const PARAMS = { ignoresDrafts: true };

type Stage = "waiting" | "rendering" | "complete";

/**
 * Modules are evaluated at their first use, which for the shot form would be the user's tap. When the app is idle,
 * this reads and renders a new shot's form once. A hidden Activity renders at the lowest priority, and runs no effect.
 */
export const ShotFormPreloader = memo(function ShotFormPreloader() {
	const isFocused = useIsFocused();
	const [stage, setStage] = useState<Stage>("waiting");
	if (stage === "complete" || !isFocused) return null;
	if (stage === "waiting") return <IdleTrigger onIdle={() => setStage("rendering")} />;
	return <HiddenForm onIdle={() => setStage("complete")} />;
});

function HiddenForm({ onIdle }: { onIdle: () => void }) {
	const { data, reopenForm } = useOpenedShotForm(PARAMS);
	if (!data) return null;
	return (
		<>
			<Activity mode="hidden">
				<ErrorBoundary>
					<OpenedShot {...data} title="" params={PARAMS} onReopen={reopenForm} />
				</ErrorBoundary>
			</Activity>
			<IdleTrigger onIdle={onIdle} />
		</>
	);
}

function IdleTrigger({ onIdle }: { onIdle: () => void }) {
	useEffect(() => {
		const idleRequest = requestIdleCallback(onIdle);
		return () => cancelIdleCallback(idleRequest);
	}, [onIdle]);
	return null;
}

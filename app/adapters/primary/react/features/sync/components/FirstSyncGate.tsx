import type { ReactNode } from "react";

import type { Action } from "@/app/adapters/primary/react/ui/Button";
import { EmptyState } from "@/app/adapters/primary/react/ui/EmptyState";
import { LoadingState } from "@/app/adapters/primary/react/ui/LoadingState";

import { useFirstSyncStatus } from "../viewModels/useFirstSyncStatus";

/** Shows the empty state in `children` only once the journal has been fetched, and so is known to be empty. */
export function FirstSyncGate({ children, action }: { children: ReactNode; action?: Action }) {
	const status = useFirstSyncStatus();
	if (status === "finished") return children;
	if (status === "running") return <LoadingState message="Fetching your journal…" />;
	return (
		<EmptyState
			icon="cloud-download-outline"
			title="Your journal isn’t all here yet"
			message="This phone fetches it as soon as it can sync. Anything you add meanwhile is kept."
			action={action}
		/>
	);
}

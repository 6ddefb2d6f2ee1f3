import { Button } from "@/app/adapters/primary/react/ui/Button";
import type { IconName } from "@/app/adapters/primary/react/ui/Icon";
import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";

import { ACCESS_LOST_TEXT, formatPendingText, formatProgressText, PAUSED_TEXT } from "../syncTexts";
import { useLastSyncText } from "../viewModels/useLastSyncText";
import { useSyncNow } from "../viewModels/useSyncNow";
import { type SyncStatusViewModel, useSyncStatus } from "../viewModels/useSyncStatus";

function describeStatus({ phase, pendingCount, progress }: SyncStatusViewModel): {
	icon: IconName;
	title: string;
} {
	const pendingText = pendingCount > 0 ? formatPendingText(pendingCount) : null;
	if (phase === "expired") return { icon: "lock-closed-outline", title: pendingText ?? "Sign in to sync" };
	if (phase === "offline") return { icon: "cloud-offline-outline", title: pendingText ?? "Offline" };
	if (phase === "accessLost" || phase === "removed")
		return { icon: "alert-circle-outline", title: ACCESS_LOST_TEXT };
	if (phase === "paused") return { icon: "time-outline", title: PAUSED_TEXT };
	if (phase === "syncing")
		return { icon: "sync-outline", title: progress ? formatProgressText(progress) : "Syncing…" };
	if (phase === "pending") return { icon: "cloud-upload-outline", title: formatPendingText(pendingCount) };
	if (phase === "needsReview") return { icon: "cloud-outline", title: "Waiting for your review" };
	return { icon: "cloud-done-outline", title: "Up to date" };
}

export function SyncStatusRow() {
	const status = useSyncStatus();
	const lastSyncText = useLastSyncText();
	const { runAction, isRunning } = useSyncNow();
	const action =
		status.phase === "expired"
			? { label: "Sign in", onPress: status.openSignIn }
			: { label: "Sync now", onPress: runAction, isBusy: isRunning };

	return (
		<ListGroup>
			<ListRow
				{...describeStatus(status)}
				subtitle={lastSyncText}
				action={<Button variant="accent" size="pill" {...action} />}
			/>
			{status.reviewNotices.map((notice) => (
				<ListRow
					key={notice.key}
					icon="alert-circle-outline"
					tone="danger"
					title={notice.action.label}
					subtitle={notice.text}
					onPress={notice.action.onPress}
				/>
			))}
		</ListGroup>
	);
}

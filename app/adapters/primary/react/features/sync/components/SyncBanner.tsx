import { StyleSheet, View } from "react-native";

import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Banner } from "@/app/adapters/primary/react/ui/Banner";
import { ProgressBar } from "@/app/adapters/primary/react/ui/ProgressBar";
import type { SyncProgress } from "@/app/core/sync/sync.reducer";

import { ACCESS_LOST_TEXT, formatPendingText, formatProgressText, PAUSED_TEXT } from "../syncTexts";
import { type SyncStatusViewModel, useSyncStatus } from "../viewModels/useSyncStatus";

function ProgressBanner({ progress }: { progress: SyncProgress }) {
	const { direction, completedCount, totalCount } = progress;
	return (
		<View style={styles.progress}>
			<Banner
				icon={direction === "push" ? "cloud-upload-outline" : "cloud-download-outline"}
				text={formatProgressText(progress)}
			/>
			{totalCount !== null && <ProgressBar label="Sync progress" progress={completedCount / totalCount} />}
		</View>
	);
}

function StatusBanner({ phase, pendingCount, progress, openSignIn }: SyncStatusViewModel) {
	if (phase === "expired") {
		return (
			<Banner
				icon="lock-closed-outline"
				text="Sign in again to resume syncing"
				action={{ label: "Sign in", onPress: openSignIn }}
			/>
		);
	}
	if (phase === "accessLost") {
		return <Banner icon="alert-circle-outline" text={`${ACCESS_LOST_TEXT}. See Settings.`} />;
	}
	if (phase === "paused") return <Banner icon="time-outline" text={PAUSED_TEXT} />;
	if (progress) return <ProgressBanner progress={progress} />;
	if (pendingCount === 0) return null;
	const icon = phase === "offline" ? "cloud-offline-outline" : "cloud-upload-outline";
	return <Banner icon={icon} text={formatPendingText(pendingCount)} />;
}

/** Renders nothing while the journal is up to date. */
export function SyncBanner() {
	const status = useSyncStatus();
	const { reviewText, openReview } = status;
	return (
		<>
			{reviewText !== null && (
				<Banner
					icon="alert-circle-outline"
					tone="danger"
					text={reviewText}
					action={{ label: "Review", onPress: openReview }}
				/>
			)}
			<StatusBanner {...status} />
		</>
	);
}

const styles = StyleSheet.create({
	progress: { gap: spacing.xs },
});

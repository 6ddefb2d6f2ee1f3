import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { RemovalNotice } from "@/app/adapters/primary/react/features/team/components/RemovalNotice";
import { usePendingRemoval } from "@/app/adapters/primary/react/features/team/viewModels/usePendingRemoval";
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

function renderStatusBanner({
	phase,
	pendingCount,
	isJournalIncomplete,
	progress,
	openSignIn,
}: SyncStatusViewModel) {
	if (phase === "expired") {
		return (
			<Banner
				icon="lock-closed-outline"
				text="Sign in again to resume syncing"
				action={{ label: "Sign in", onPress: openSignIn }}
			/>
		);
	}
	// `RemovalNotice` explains it.
	if (phase === "removed") return null;
	if (phase === "accessLost") {
		return <Banner icon="alert-circle-outline" text={`${ACCESS_LOST_TEXT}. See Settings.`} />;
	}
	if (phase === "paused") return <Banner icon="time-outline" text={PAUSED_TEXT} />;
	if (progress) return <ProgressBanner progress={progress} />;
	if (pendingCount === 0) {
		if (phase !== "offline" || !isJournalIncomplete) return null;
		return <Banner icon="cloud-offline-outline" text="Connect to finish fetching your journal" />;
	}
	const icon = phase === "offline" ? "cloud-offline-outline" : "cloud-upload-outline";
	return <Banner icon={icon} text={formatPendingText(pendingCount)} />;
}

/** Renders nothing while the journal is up to date. */
export const SyncBanner = memo(function SyncBanner() {
	const status = useSyncStatus();
	const removedTeam = usePendingRemoval();
	const statusBanner = renderStatusBanner(status);
	if (!removedTeam && status.reviewNotices.length === 0 && !statusBanner) return null;
	return (
		<View style={styles.banners}>
			<RemovalNotice />
			{status.reviewNotices.map(({ key, text, action }) => (
				<Banner key={key} icon="alert-circle-outline" tone="danger" text={text} action={action} />
			))}
			{statusBanner}
		</View>
	);
});

const styles = StyleSheet.create({
	banners: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.margin },
	progress: { gap: spacing.xs },
});

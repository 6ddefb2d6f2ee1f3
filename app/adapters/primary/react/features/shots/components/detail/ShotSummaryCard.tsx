import { StyleSheet, View } from "react-native";

import { SharedPill } from "@/app/adapters/primary/react/features/sharing/components/SharedPill";
import { SyncStatusPill } from "@/app/adapters/primary/react/features/sync/components/SyncStatusPill";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { typography } from "@/app/adapters/primary/react/theme/typography";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { DeferredContent } from "@/app/adapters/primary/react/ui/DeferredContent";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import { FigureRow } from "@/app/adapters/primary/react/ui/FigureRow";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { Bag } from "@/app/core/bags/bags.gateway";
import type { Shot } from "@/app/core/shots/shots.gateway";
import { combineSyncStatuses } from "@/app/core/sync/combineSyncStatuses";
import { describeTds } from "@/contract/extractionYield";
import { formatRatio } from "@/contract/ratio";

import { buildShotFigures } from "../../buildShotFigures";
import { getBagName } from "../../getBagName";
import { useShotSummary } from "../../viewModels/useShotSummary";

export function ShotSummaryCard({ shot, bag }: { shot: Shot; bag: Bag | null | undefined }) {
	const { roaster, context } = useShotSummary(shot, bag);
	return (
		<Card aria-label="Shot summary">
			<View style={styles.header}>
				<View style={styles.eyebrowRow}>
					<Eyebrow style={styles.roaster} numberOfLines={1}>
						{roaster}
					</Eyebrow>
					<SyncStatusPill syncStatus={combineSyncStatuses(shot, shot.photo, shot.curve)} />
					<DeferredContent>
						<SharedPill shotId={shot.id} />
					</DeferredContent>
				</View>
				<Text role="heading" variant="title">
					{getBagName(shot)}
				</Text>
				<Text variant="detail" tone="soft">
					{context && `${context} · `}
					<Text variant="detailStrong" tone="crema">
						{formatRatio(shot)}
					</Text>
				</Text>
			</View>
			<FigureRow figures={buildShotFigures(shot)} />
			{shot.tds_percent !== null && (
				<Text variant="detail" tone="soft">
					TDS {describeTds(shot)}
				</Text>
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	header: { gap: 2 },
	// As tall as a pill, so that a change of sync status does not move the taste buttons.
	eyebrowRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs, marginTop: -spacing.xs },
	roaster: { flex: 1, paddingVertical: 3, lineHeight: typography.captionStrong.lineHeight },
});

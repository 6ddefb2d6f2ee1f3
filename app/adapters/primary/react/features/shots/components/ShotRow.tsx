import { memo } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { PhotoImage } from "@/app/adapters/primary/react/features/photos/components/PhotoImage";
import { SyncStatusPill } from "@/app/adapters/primary/react/features/sync/components/SyncStatusPill";
import { CompassDot } from "@/app/adapters/primary/react/features/taste/components/CompassDot";
import { NO_BREAK_SPACE } from "@/app/adapters/primary/react/format/spaces";
import { useOpenScreen } from "@/app/adapters/primary/react/hooks/useOpenScreen";
import { radii, spacing } from "@/app/adapters/primary/react/theme/layout";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Icon } from "@/app/adapters/primary/react/ui/Icon";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { WrapRow } from "@/app/adapters/primary/react/ui/WrapRow";
import { formatExcerpt } from "@/app/core/journal/searchExcerpt";
import type { Shot } from "@/app/core/shots/shots.gateway";
import { combineSyncStatuses } from "@/app/core/sync/combineSyncStatuses";
import { formatCompassLabel, getCompassPoint } from "@/contract/compass";
import { formatDecimal } from "@/contract/decimal";
import { formatRatio } from "@/contract/ratio";
import { formatShotTime } from "@/contract/shot";

import { formatRating } from "../formatRating";
import { ExcerptText } from "./ExcerptText";

const FIGURE_GAP = "  ";

interface ShotRowProps {
	shot: Shot;
	title: string;
	caption: string;
	style?: ViewStyle;
}

export const ShotRow = memo(function ShotRow({ shot, title, caption, style }: ShotRowProps) {
	const { openShot } = useOpenScreen();
	const { photo, rating, excerpt } = shot;
	const excerptText = excerpt && formatExcerpt(excerpt);
	const isTitleMatch = excerptText === title;
	const point = getCompassPoint(shot);
	const weights = `${formatDecimal(shot.dose_g)} → ${formatDecimal(shot.yield_g)} g`;
	const ratio = formatRatio(shot);
	const time = formatShotTime(shot);
	const isRejected = combineSyncStatuses(shot, shot.photo, shot.curve) === "error";
	// Starts with the visible text in its visible order, which voice control matches against.
	const labelParts = [
		title,
		weights,
		ratio,
		time,
		isRejected && "needs review",
		caption,
		rating && formatRating(rating),
		!isTitleMatch && excerptText,
		point && formatCompassLabel(point),
		photo && "with photo",
	];

	return (
		<Card
			testID="shot-row"
			aria-label={labelParts.filter(Boolean).join(", ")}
			onPress={() => openShot(shot.id, shot.bag_id)}
			style={[styles.row, style]}
		>
			<CompassDot point={point} />
			<View style={styles.texts}>
				{excerpt && isTitleMatch ? (
					<ExcerptText variant="subheading" excerpt={excerpt} />
				) : (
					<Text variant="subheading" numberOfLines={2}>
						{title}
					</Text>
				)}
				<Text variant="label">
					{weights + FIGURE_GAP}
					<Text variant="label" tone="crema">
						{ratio}
					</Text>
					{FIGURE_GAP + time.replaceAll(" ", NO_BREAK_SPACE)}
				</Text>
				{isRejected && (
					<WrapRow>
						<SyncStatusPill syncStatus="error" />
					</WrapRow>
				)}
				<Text variant="caption" tone="faint">
					{caption}
					{rating !== null && <RatingText rating={rating} />}
				</Text>
				{excerpt && !isTitleMatch && <ExcerptText variant="detail" tone="soft" excerpt={excerpt} />}
			</View>
			{photo && (
				<PhotoImage label="" fileName={photo.thumbnailFileName ?? photo.fileName} style={styles.thumbnail} />
			)}
		</Card>
	);
});

const RatingText = memo(function RatingText({ rating }: { rating: number }) {
	return (
		<Text variant="captionStrong" tone="crema">
			{FIGURE_GAP}
			<Icon name="star" size={11} tone="crema" />
			{NO_BREAK_SPACE + rating}
		</Text>
	);
});

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: spacing.gap, padding: spacing.gap },
	texts: { flex: 1, gap: 1 },
	thumbnail: { width: 48, height: 48, borderRadius: radii.small },
});

import { StyleSheet, View } from "react-native";

import { useAuthorLabel } from "@/app/adapters/primary/react/features/team/viewModels/useAuthorLabel";
import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import { FigureRow } from "@/app/adapters/primary/react/ui/FigureRow";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { UpNext } from "@/app/core/upNext/readUpNext";

import { buildUpNextFigures, describeBagState, describeUpNext } from "../upNextText";

export function UpNextCard({ upNext }: { upNext: UpNext }) {
	const { bag, suggestion, grinderMove } = upNext;
	const navigation = useStackNavigation();
	const today = useToday();
	const teammateName = useAuthorLabel(grinderMove?.teammateId ?? null);

	function openTimer() {
		navigation.navigate("ShotForm", {
			opensTimer: true,
			bagId: bag.id,
			recipe: suggestion?.recipe,
			recipeSource: suggestion?.recipeSource,
			suggestionShotId: suggestion?.shotId,
		});
	}

	return (
		<Card variant="accent" aria-label="Up next">
			<View style={styles.heading}>
				<Eyebrow role="heading">Up next</Eyebrow>
				<Text variant="caption" tone="soft">
					{describeBagState(upNext, today)}
				</Text>
			</View>
			<View>
				<Text variant="title" numberOfLines={2}>
					{bag.name}
				</Text>
				<FigureRow figures={buildUpNextFigures(upNext)} />
				<Text variant="detail" tone="soft">
					{describeUpNext(upNext, teammateName)}
				</Text>
			</View>
			<Button icon="timer-outline" label="Pull this shot" onPress={openTimer} />
		</Card>
	);
}

const styles = StyleSheet.create({
	heading: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: spacing.sm,
	},
});

import { View } from "react-native";

import { useAuthorLabel } from "@/app/adapters/primary/react/features/team/viewModels/useAuthorLabel";
import { useOpenScreen } from "@/app/adapters/primary/react/hooks/useOpenScreen";
import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import { FigureRow } from "@/app/adapters/primary/react/ui/FigureRow";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { WrapRow } from "@/app/adapters/primary/react/ui/WrapRow";
import type { UpNext } from "@/app/core/upNext/readUpNext";

import { buildUpNextFigures, describeBagState, describeUpNext } from "../upNextText";

export function UpNextCard({ upNext }: { upNext: UpNext }) {
	const { bag, suggestion, grinderMove } = upNext;
	const { openShotForm } = useOpenScreen();
	const today = useToday();
	const teammateName = useAuthorLabel(grinderMove?.teammateId ?? null);

	function openTimer() {
		openShotForm({
			opensTimer: true,
			bagId: bag.id,
			recipe: suggestion?.recipe,
			recipeSource: suggestion?.recipeSource,
			suggestionShotId: suggestion?.shotId,
		});
	}

	return (
		<Card variant="accent" aria-label="Up next">
			<WrapRow variant="heading">
				<Eyebrow role="heading">Up next</Eyebrow>
				<Text variant="caption" tone="soft">
					{describeBagState(upNext, today)}
				</Text>
			</WrapRow>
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

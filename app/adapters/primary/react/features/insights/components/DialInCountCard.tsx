import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { Insights } from "@/app/core/insights/insights.model";

import { describeDialIn } from "../insightsText";
import { useFigureLinks } from "../viewModels/useFigureLinks";
import { useTeammateName } from "../viewModels/useTeammateName";
import { LinkRow } from "./LinkRow";

const TITLE = "Dialling in";

export function DialInCountCard({ insights }: { insights: Insights }) {
	const { openBags } = useFigureLinks(insights);
	const teammateName = useTeammateName(insights.request.personId);
	const texts = insights.dialIn && describeDialIn(insights.dialIn, insights.bagCounts.total, teammateName);
	return (
		<Card aria-label={TITLE}>
			<Eyebrow role="heading">{TITLE}</Eyebrow>
			{texts ? (
				<LinkRow
					title={texts.headline}
					subtitle={texts.note}
					onPress={() => openBags("Shots to dial in", { kind: "dialledIn" })}
				/>
			) : (
				<Text variant="detail" tone="soft">
					Say how a new bag’s shots taste, and see how many it takes to reach a good one.
				</Text>
			)}
		</Card>
	);
}

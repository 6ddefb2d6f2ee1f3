import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import { OptionChips } from "@/app/adapters/primary/react/ui/OptionChips";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { type Dimension, DIMENSIONS, type Insights } from "@/app/core/insights/insights.model";
import { formatCount } from "@/contract/counts";

import { describeMissingFields, describeRatings, DIMENSION_TEXTS } from "../insightsText";
import { useFigureLinks } from "../viewModels/useFigureLinks";
import { useTeammateName } from "../viewModels/useTeammateName";
import { ExpandableList } from "./ExpandableList";
import { NoteLink } from "./NoteLink";
import { RatingGroupRow } from "./RatingGroupRow";

const INITIAL_ROW_COUNT = 3;

interface RatingsCardProps {
	insights: Insights;
	onDimensionChange: (dimension: Dimension) => void;
}

export function RatingsCard({ insights, onDimensionChange }: RatingsCardProps) {
	const { ratingGroups, bagCounts } = insights;
	const { dimension, personId } = insights.request;
	const { openBags } = useFigureLinks(insights);
	const teammateName = useTeammateName(personId);
	const title = teammateName ? `What ${teammateName} likes` : "What you like";
	const { headline, note } = describeRatings(ratingGroups, dimension, teammateName);
	const missingFields = describeMissingFields(dimension);
	const hasGroups = ratingGroups.length > 0;

	return (
		<Card aria-label={title}>
			<Eyebrow role="heading">{title}</Eyebrow>
			<OptionChips
				options={DIMENSIONS}
				selectedOption={dimension}
				getLabel={(option) => DIMENSION_TEXTS[option].label}
				onSelect={onDimensionChange}
			/>
			<Text variant="subheading">{headline}</Text>
			{note && (
				<Text variant="detail" tone="soft">
					{note}
				</Text>
			)}
			{hasGroups && (
				<ExpandableList
					key={dimension}
					items={ratingGroups}
					initialRowCount={dimension === "roastAge" ? Infinity : INITIAL_ROW_COUNT}
					renderItem={(group) => (
						<RatingGroupRow
							key={group.key}
							group={group}
							onPress={() => openBags(group.label, { kind: "group", dimension, key: group.key })}
						/>
					)}
				/>
			)}
			{hasGroups && dimension === "roastAge" && (
				<Text variant="caption" tone="faint">
					Frozen days don’t count, nor do dial-in shots.
				</Text>
			)}
			{bagCounts.ungrouped > 0 && (
				<NoteLink
					text={`Leaves out ${formatCount(bagCounts.ungrouped, "bag")} with ${missingFields}`}
					onPress={() => openBags(`Bags with ${missingFields}`, { kind: "ungrouped", dimension })}
				/>
			)}
		</Card>
	);
}

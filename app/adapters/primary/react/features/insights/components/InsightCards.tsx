import { memo } from "react";

import { FirstSyncGate } from "@/app/adapters/primary/react/features/sync/components/FirstSyncGate";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { EmptyState } from "@/app/adapters/primary/react/ui/EmptyState";
import type { Dimension, Insights, Period } from "@/app/core/insights/insights.model";

import { PERIOD_LABELS } from "../insightsText";
import { BuyAgainCard } from "./BuyAgainCard";
import { DialInCountCard } from "./DialInCountCard";
import { RatingsCard } from "./RatingsCard";
import { TotalsCard } from "./TotalsCard";

interface InsightCardsProps {
	insights: Insights;
	onDimensionChange: (dimension: Dimension) => void;
}

function NoInsightsState({ period }: { period: Period }) {
	const navigation = useStackNavigation();
	const advice = period === "all" ? "Log a few" : "Log a few, or choose a longer period,";
	return (
		<FirstSyncGate>
			<EmptyState
				icon="stats-chart-outline"
				title={period === "all" ? "No shots to sum up yet" : `No shots in the last ${PERIOD_LABELS[period]}`}
				message={`${advice} to see what you drink, what it costs and what to buy again.`}
				action={{ label: "Go to Shots", onPress: () => navigation.navigate("Tabs", { screen: "Shots" }) }}
			/>
		</FirstSyncGate>
	);
}

// Memoized, because the screen renders again whenever it gains or loses focus.
export const InsightCards = memo(function InsightCards({ insights, onDimensionChange }: InsightCardsProps) {
	if (insights.bagCounts.total === 0) return <NoInsightsState period={insights.request.period} />;
	return (
		<>
			<TotalsCard insights={insights} />
			<RatingsCard insights={insights} onDimensionChange={onDimensionChange} />
			<BuyAgainCard insights={insights} />
			<DialInCountCard insights={insights} />
		</>
	);
});

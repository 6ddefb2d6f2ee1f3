import { useIsFocused } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query/react";
import { useEffect, useState } from "react";

import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import { type Dimension, EVERYONE, type Insights, type Period } from "@/app/core/insights/insights.model";
import { insightsQueries } from "@/app/core/insights/insights.queries";

export function useInsights() {
	const [period, setPeriod] = useState<Period>("12months");
	const [authorId, setAuthorId] = useState<string>();
	const [dimension, setDimension] = useState<Dimension>("origin");
	const request = { period, personId: authorId ?? EVERYONE, dimension, today: useToday() };
	// A tab stays mounted. Subscribed, it would be read again after every save on any other screen.
	const { currentData, isFetching, error, refetch } = insightsQueries.useGetInsightsQuery(
		useIsFocused() ? request : skipToken,
	);

	const staleBagCount = error ? 0 : (currentData?.staleBagCount ?? 0);
	useEffect(() => {
		if (staleBagCount > 0 && !isFetching) void refetch();
	}, [staleBagCount, isFetching, refetch]);

	// The previous figures stay while the next ones load, which keeps the scroll position.
	const [insights, setInsights] = useState<Insights>();
	if (currentData?.insights && currentData.insights !== insights) setInsights(currentData.insights);

	return {
		query: { data: error ? undefined : insights, error, refetch },
		isOutdated: insights?.request.period !== period || insights.request.personId !== request.personId,
		staleBagCount,
		period,
		setPeriod,
		authorId,
		setAuthorId,
		setDimension,
	};
}

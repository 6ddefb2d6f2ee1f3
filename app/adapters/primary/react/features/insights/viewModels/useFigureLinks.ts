import { useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useOpenScreen } from "@/app/adapters/primary/react/hooks/useOpenScreen";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import {
	type BagSelection,
	type DateRange,
	EVERYONE,
	type Insights,
} from "@/app/core/insights/insights.model";
import { buildShotFilter } from "@/app/core/insights/timeline";
import { selectAuthorName } from "@/app/core/team/author.selector";

import type { Series } from "../chartSeries";
import { PERIOD_LABELS } from "../insightsText";

/** Opens the bags or shots behind a figure of `insights`. */
export function useFigureLinks({ filter, request }: Insights) {
	const navigation = useStackNavigation();
	const { openBag } = useOpenScreen();
	const personSuffix = useAppSelector((state) =>
		filter.personId === EVERYONE ? "" : ` · by ${selectAuthorName(state, filter.personId)}`,
	);

	function openBags(title: string, selection: BagSelection, rangeName = PERIOD_LABELS[request.period]) {
		navigation.navigate("InsightBags", { title, subtitle: rangeName + personSuffix, filter, selection });
	}

	function openSeries(series: Series, range: DateRange, rangeName = PERIOD_LABELS[request.period]) {
		const title = series.label;
		if (series.selectBags) return openBags(title, series.selectBags(range), rangeName);
		const shotFilter = buildShotFilter(filter.personId, range);
		navigation.navigate("InsightShots", { title, subtitle: rangeName + personSuffix, filter: shotFilter });
	}

	return { openBags, openSeries, openBag };
}

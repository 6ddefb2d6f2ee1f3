import { useState } from "react";

import { splitWeight } from "@/app/adapters/primary/react/format/weights";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { FigureRow } from "@/app/adapters/primary/react/ui/FigureRow";
import { OptionChips } from "@/app/adapters/primary/react/ui/OptionChips";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { Insights, Spending } from "@/app/core/insights/insights.model";
import { formatCount } from "@/contract/counts";
import { formatInteger } from "@/contract/decimal";
import { formatMoney } from "@/contract/money";

import {
	buildSpendingSeries,
	COFFEE_SERIES,
	formatBarName,
	formatTotal,
	type Series,
	SHOT_SERIES,
} from "../chartSeries";
import { PERIOD_LABELS } from "../insightsText";
import { useFigureLinks } from "../viewModels/useFigureLinks";
import { BarChart } from "./BarChart";
import { NoteLink } from "./NoteLink";

const NO_VALUE = "–";

function describeOtherSpending({ total, perShot }: Spending): string {
	return `Also spent ${formatTotal(total)}${perShot ? `, at ${formatMoney(perShot)} a shot` : ""}`;
}

export function TotalsCard({ insights }: { insights: Insights }) {
	const { totals, timeline, filter, request, bagCounts } = insights;
	const { openBags, openSeries } = useFigureLinks(insights);
	const [seriesLabel, setSeriesLabel] = useState(SHOT_SERIES.label);
	const range = { startDate: filter.startDate, endDate: null };

	const getSpendingSeries = ({ total }: Spending) =>
		buildSpendingSeries(total.currency, totals.spending.length);
	const seriesOptions = [SHOT_SERIES, COFFEE_SERIES, ...totals.spending.map(getSpendingSeries)];
	const chartedSeries = seriesOptions.find(({ label }) => label === seriesLabel) ?? SHOT_SERIES;

	const buildLink = (series: Series) => ({ label: series.label, onPress: () => openSeries(series, range) });
	const openUnpricedBags = () => openBags("Bags with no price", { kind: "priced", range, currency: null });
	const [mainSpending, ...otherSpending] = totals.spending;
	const spendingLink = mainSpending
		? buildLink(getSpendingSeries(mainSpending))
		: { label: "Spent", onPress: openUnpricedBags };

	return (
		<Card aria-label={`Totals, ${PERIOD_LABELS[request.period]}`}>
			<FigureRow
				figures={[
					{ ...buildLink(SHOT_SERIES), value: formatInteger(totals.shotCount) },
					{ ...buildLink(COFFEE_SERIES), ...splitWeight(totals.grams) },
					{ ...spendingLink, value: mainSpending ? formatTotal(mainSpending.total) : NO_VALUE },
					{
						...spendingLink,
						label: "A shot",
						value: mainSpending?.perShot ? formatMoney(mainSpending.perShot) : NO_VALUE,
					},
				]}
			/>
			<BarChart
				timeline={timeline}
				series={chartedSeries}
				onBarPress={({ startDate, endDate, date }) =>
					openSeries(chartedSeries, { startDate, endDate }, formatBarName(timeline.unit, { date, startDate }))
				}
			/>
			<OptionChips
				options={seriesOptions}
				selectedOption={chartedSeries}
				getLabel={({ label }) => label}
				onSelect={({ label }) => setSeriesLabel(label)}
			/>
			{totals.spending.length > 0 && (
				<Text variant="caption" tone="faint">
					Spent counts the coffee used, not what is left in a bag.
				</Text>
			)}
			{otherSpending.map((spending) => (
				<NoteLink
					key={spending.total.currency}
					text={describeOtherSpending(spending)}
					onPress={() => openSeries(getSpendingSeries(spending), range)}
				/>
			))}
			{bagCounts.unpriced > 0 && (
				<NoteLink
					text={`Spending leaves out ${formatCount(bagCounts.unpriced, "bag")} with no price`}
					onPress={openUnpricedBags}
				/>
			)}
		</Card>
	);
}

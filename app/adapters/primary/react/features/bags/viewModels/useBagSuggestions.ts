import { bagQueries } from "@/app/core/bags/bags.queries";
import type { SuggestedBagField } from "@/app/core/bags/bags.gateway";
import { suggestValues } from "@/app/core/bags/suggestValues";
import { searchCurrencies } from "@/app/core/money/currencies";

export function useBagSuggestions(fieldName: SuggestedBagField, text: string): string[] {
	const { data: recentValues = [] } = bagQueries.useListRecentBagValuesQuery(fieldName);
	return suggestValues(recentValues, text);
}

/** The selected currency and those of recent bags come first. */
export function useCurrencyOptions(selectedCode: string | null, searchQuery: string) {
	const { data: recentCodes = [] } = bagQueries.useListRecentBagValuesQuery("currency");
	const preferredCodes = selectedCode ? [selectedCode, ...recentCodes] : recentCodes;
	return searchCurrencies(searchQuery, preferredCodes).map(({ code, name }) => ({
		value: code,
		title: `${code} · ${name}`,
		isSelected: code === selectedCode,
	}));
}

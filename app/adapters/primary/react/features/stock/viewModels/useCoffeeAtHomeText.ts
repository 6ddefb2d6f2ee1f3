import { NO_BREAK_SPACE } from "@/app/adapters/primary/react/format/spaces";
import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import { stockQueries } from "@/app/core/stock/stock.queries";

import { formatCoffeeAtHome } from "../stockText";

/** Null when no coffee is at home. A blank line while it loads, so that the result does not move the list. */
export function useCoffeeAtHomeText(): string | null {
	const { data, isLoading } = stockQueries.useGetCoffeeAtHomeQuery(useToday());
	if (isLoading) return NO_BREAK_SPACE;
	return data && data.grams > 0 ? formatCoffeeAtHome(data) : null;
}

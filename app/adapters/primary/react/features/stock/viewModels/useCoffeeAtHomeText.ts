import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import { stockQueries } from "@/app/core/stock/stock.queries";

import { formatCoffeeAtHome } from "../stockText";

/** Null while it loads, and when no coffee is at home. */
export function useCoffeeAtHomeText(): string | null {
	const { data } = stockQueries.useGetCoffeeAtHomeQuery(useToday());
	return data && data.grams > 0 ? formatCoffeeAtHome(data) : null;
}

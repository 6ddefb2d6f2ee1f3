import { skipToken } from "@reduxjs/toolkit/query/react";

import { bagQueries } from "@/app/core/bags/bags.queries";
import { stockQueries } from "@/app/core/stock/stock.queries";

export function useCoffeeUseQueries(bagId: string, coffeeUseId: string | undefined) {
	return {
		bagQuery: bagQueries.useFindBagQuery(bagId),
		coffeeUseQuery: stockQueries.useFindCoffeeUseQuery(coffeeUseId ?? skipToken),
	};
}

import { skipToken } from "@reduxjs/toolkit/query/react";

import { bagQueries } from "@/app/core/bags/bags.queries";

export function useBagName(bagId: string | null): string | undefined {
	return bagQueries.useFindBagQuery(bagId ?? skipToken).currentData?.name;
}

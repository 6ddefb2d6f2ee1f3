import type { Bag } from "@/app/core/bags/bags.gateway";

import type { BagDialInState } from "../viewModels/useBagDialIn";
import { AdviceErrorBanner } from "./AdviceErrorBanner";
import { NextShotCard } from "./NextShotCard";

/** Advice to keep the recipe is left to `BagRecipes`, whose button already repeats it. */
export function BagAdvice({
	bag,
	dialIn: { suggestion, hasError, refetch },
}: {
	bag: Bag;
	dialIn: BagDialInState;
}) {
	return (
		<>
			{hasError && <AdviceErrorBanner onRetry={refetch} />}
			{suggestion && suggestion.kind !== "keep" && bag.status !== "completed" && (
				<NextShotCard bagId={bag.id} suggestion={suggestion} />
			)}
		</>
	);
}

import type { Bag } from "@/app/core/bags/bags.gateway";

import type { BagDialInState } from "../viewModels/useBagDialIn";
import { AdviceErrorBanner } from "./AdviceErrorBanner";
import { DialInCard } from "./DialInCard";
import { NextShotCard } from "./NextShotCard";

/** Advice to keep the recipe is left to `BagRecipes`, whose button already repeats it. */
export function BagDialInSection({ bag, dialIn }: { bag: Bag; dialIn: BagDialInState }) {
	const { suggestion, chartedShots, hasError, refetch } = dialIn;
	return (
		<>
			{hasError && <AdviceErrorBanner onRetry={refetch} />}
			{suggestion && suggestion.kind !== "keep" && bag.status !== "completed" && (
				<NextShotCard bagId={bag.id} suggestion={suggestion} />
			)}
			{chartedShots && <DialInCard shots={chartedShots} bagShotCount={bag.shotCount} />}
		</>
	);
}

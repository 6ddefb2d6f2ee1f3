import type { Bag } from "@/app/core/bags/bags.gateway";

import type { BagDialInState } from "../viewModels/useBagDialIn";
import { AdviceErrorBanner } from "./AdviceErrorBanner";
import { DialInCard } from "./DialInCard";
import { NextShotCard } from "./NextShotCard";

export function BagDialInSection({ bag, dialIn }: { bag: Bag; dialIn: BagDialInState }) {
	const { suggestion, chartedShots, hasError, refetch } = dialIn;
	return (
		<>
			{hasError && <AdviceErrorBanner onRetry={refetch} />}
			{suggestion && bag.status !== "completed" && <NextShotCard bagId={bag.id} suggestion={suggestion} />}
			{chartedShots && <DialInCard shots={chartedShots} bagShotCount={bag.shotCount} />}
		</>
	);
}

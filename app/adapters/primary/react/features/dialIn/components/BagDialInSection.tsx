import type { ReactNode } from "react";

import { DeferredContent } from "@/app/adapters/primary/react/ui/DeferredContent";
import type { Bag } from "@/app/core/bags/bags.gateway";

import type { BagDialInState } from "../viewModels/useBagDialIn";
import { AdviceErrorBanner } from "./AdviceErrorBanner";
import { DialInCard } from "./DialInCard";
import { NextShotCard } from "./NextShotCard";

interface BagDialInSectionProps {
	bag: Bag;
	dialIn: BagDialInState;
	/** Rendered between the advice and the charts. */
	children: ReactNode;
}

/** Advice to keep the recipe is left to `BagRecipes`, whose button already repeats it. */
export function BagDialInSection({ bag, dialIn, children }: BagDialInSectionProps) {
	const { suggestion, chartedShots, hasError, refetch } = dialIn;
	return (
		<>
			{hasError && <AdviceErrorBanner onRetry={refetch} />}
			{suggestion && suggestion.kind !== "keep" && bag.status !== "completed" && (
				<NextShotCard bagId={bag.id} suggestion={suggestion} />
			)}
			<DeferredContent>
				{children}
				{chartedShots && <DialInCard shots={chartedShots} bagShotCount={bag.shotCount} />}
			</DeferredContent>
		</>
	);
}

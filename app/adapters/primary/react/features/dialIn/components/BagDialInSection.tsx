import type { Bag } from "@/app/core/bags/bags.gateway";
import type { BagDialIn } from "@/app/core/dialIn/dialIn.queries";

import { DialInCard } from "./DialInCard";
import { NextShotCard } from "./NextShotCard";

export function BagDialInSection({ bag, chartedShots, suggestion }: BagDialIn & { bag: Bag }) {
	return (
		<>
			{suggestion && bag.status !== "completed" && <NextShotCard bagId={bag.id} suggestion={suggestion} />}
			<DialInCard shots={chartedShots} bagShotCount={bag.shotCount} />
		</>
	);
}

import { useState } from "react";

import { formatPortionsLeft } from "@/app/adapters/primary/react/features/stock/stockText";
import { useToastAction } from "@/app/adapters/primary/react/hooks/useToastAction";
import type { Bag, BagVerdict } from "@/app/core/bags/bags.gateway";
import { changeBagStatus } from "@/app/core/bags/usecases/changeBagStatus";
import { dialInQueries } from "@/app/core/dialIn/dialIn.queries";
import { getMeasuredTime } from "@/app/core/dialIn/timedShots";
import type { Shot } from "@/app/core/shots/shots.gateway";
import { formatDecimal } from "@/contract/decimal";

function describeBestShot(shot: Shot): string {
	const seconds = getMeasuredTime(shot);
	const timeText = seconds === null ? "" : ` in ${formatDecimal(seconds)} s`;
	return `The best shot was ${formatDecimal(shot.dose_g)} → ${formatDecimal(shot.yield_g)} g${timeText} at grind ${shot.grind}.`;
}

export function useVerdictSheet(bag: Bag, onClose: () => void) {
	const runWithToast = useToastAction();
	const { currentData: bestShot } = dialInQueries.useFindBestShotQuery(bag.id);
	const [changes, setChanges] = useState<Partial<BagVerdict>>({});
	const portionsText = formatPortionsLeft(bag);

	async function completeBag() {
		const isSaved = await runWithToast(changeBagStatus(bag.id, "completed", changes), "Bag completed");
		if (isSaved) onClose();
	}

	return {
		message: [
			bestShot && describeBestShot(bestShot),
			"Rate it now, or later on its page.",
			portionsText && `Completing it takes ${portionsText} out of your stock.`,
		]
			.filter(Boolean)
			.join(" "),
		verdict: { rating: bag.rating, would_buy_again: bag.would_buy_again, ...changes },
		changeVerdict: (nextChanges: Partial<BagVerdict>) =>
			setChanges((current) => ({ ...current, ...nextChanges })),
		completeBag,
	};
}

import { memo } from "react";

import { formatPortionAge, formatPortionsLeft } from "@/app/adapters/primary/react/features/stock/stockText";
import { useOpenScreen } from "@/app/adapters/primary/react/hooks/useOpenScreen";
import { Icon } from "@/app/adapters/primary/react/ui/Icon";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { Bag } from "@/app/core/bags/bags.gateway";
import { STARTER_RECIPE } from "@/app/core/shots/recipe";
import { formatCount } from "@/contract/counts";
import { computeLooseGrams } from "@/contract/portionStock";

import { describeLowStock, describeRoastDate, describeShotCost, formatBagRating } from "../bagText";
import { BagCard } from "./BagCard";

export const BagRow = memo(function BagRow({ bag, today }: { bag: Bag; today: string }) {
	const { openBag } = useOpenScreen();
	const isInStock = bag.status !== "completed";
	const lowStockText = describeLowStock(bag);
	const portionsText = isInStock && formatPortionsLeft(bag);
	// Once only portions are left, the age of the coffee is theirs.
	const hasLooseDose = computeLooseGrams(bag) >= (bag.lastDoseGrams ?? STARTER_RECIPE.dose_g);
	const portionAgeText = isInStock && !hasLooseDose && formatPortionAge(bag);
	const ratingText = isInStock && formatBagRating(bag);
	const usageText = [bag.shotCount > 0 && formatCount(bag.shotCount, "shot"), describeShotCost(bag)]
		.filter(Boolean)
		.join(" · ");
	return (
		<BagCard bag={bag} onPress={() => openBag(bag.id)}>
			<Text variant="detail" tone="soft">
				{portionAgeText || describeRoastDate(bag, today)}
			</Text>
			{portionsText && (
				<Text variant="detail" tone="soft">
					<Icon name="snow" size={13} tone="soft" /> {portionsText}
				</Text>
			)}
			{ratingText || usageText ? (
				<Text variant="caption" tone="faint">
					<Text variant="captionStrong" tone="crema">
						{ratingText}
					</Text>
					{ratingText && usageText ? ` · ${usageText}` : usageText}
				</Text>
			) : null}
			{lowStockText !== null && (
				<Text variant="captionStrong" tone="crema">
					{lowStockText}
				</Text>
			)}
		</BagCard>
	);
});

import { memo } from "react";

import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { Bag } from "@/app/core/bags/bags.gateway";
import { formatCount } from "@/contract/counts";

import { describeLowStock, describeRoastDate, describeShotCost, formatBagRating } from "../bagText";
import { BagCard } from "./BagCard";

export const BagRow = memo(function BagRow({ bag, today }: { bag: Bag; today: string }) {
	const navigation = useStackNavigation();
	const isInStock = bag.status !== "completed";
	const lowStockText = describeLowStock(bag);
	const ratingText = isInStock && formatBagRating(bag);
	const usageText = [bag.shotCount > 0 && formatCount(bag.shotCount, "shot"), describeShotCost(bag)]
		.filter(Boolean)
		.join(" · ");
	return (
		<BagCard bag={bag} onPress={() => navigation.navigate("BagDetail", { bagId: bag.id })}>
			<Text variant="detail" tone="soft">
				{describeRoastDate(bag, today)}
			</Text>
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

import { memo } from "react";

import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { Bag } from "@/app/core/bags/bags.gateway";

import { describeAgeAndStock, describeCoffee, ROAST_LEVEL_LABELS } from "../bagText";
import { BagCard } from "./BagCard";

export const BagSummaryCard = memo(function BagSummaryCard({ bag, today }: { bag: Bag; today: string }) {
	const coffeeText = describeCoffee(bag);
	const roastText = bag.roast_level && `${ROAST_LEVEL_LABELS[bag.roast_level]} roast`;
	const ageText = describeAgeAndStock(bag, today, bag.lastDoseGrams ?? undefined);
	const footer = (
		<Text variant="detail" tone="soft">
			{[roastText, ageText].filter(Boolean).join(" · ")}
		</Text>
	);
	return (
		<BagCard bag={bag} footer={footer}>
			{coffeeText !== "" && (
				<Text variant="detail" tone="soft">
					{coffeeText}
				</Text>
			)}
			{bag.tasting_notes !== null && (
				<Text variant="detail" tone="crema">
					{bag.tasting_notes}
				</Text>
			)}
		</BagCard>
	);
});

import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { Bag } from "@/app/core/bags/bags.gateway";

import { describeAgeAndStock, describeCoffee } from "../bagText";
import { BagCard } from "./BagCard";

export function BagSummaryCard({ bag, today }: { bag: Bag; today: string }) {
	const coffeeText = describeCoffee(bag);
	return (
		<BagCard bag={bag}>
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
			<Text variant="caption" tone="faint">
				{describeAgeAndStock(bag, today, bag.lastDoseGrams ?? undefined)}
			</Text>
		</BagCard>
	);
}

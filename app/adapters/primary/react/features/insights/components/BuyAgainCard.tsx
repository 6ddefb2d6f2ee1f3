import { StyleSheet, View } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { Coffee, Insights } from "@/app/core/insights/insights.model";

import { describeCoffee } from "../insightsText";
import { useFigureLinks } from "../viewModels/useFigureLinks";
import { ExpandableList } from "./ExpandableList";
import { LinkRow } from "./LinkRow";

const TITLE = "Buy again";
const INITIAL_ROW_COUNT = 3;

export function BuyAgainCard({ insights }: { insights: Insights }) {
	const { openBag, openBags } = useFigureLinks(insights);

	function openCoffee({ key, name, bagId, bagCount }: Coffee) {
		if (bagCount === 1) openBag(bagId);
		else openBags(name, { kind: "coffee", key });
	}

	return (
		<Card aria-label={TITLE}>
			<Eyebrow role="heading">{TITLE}</Eyebrow>
			{insights.coffeesToBuy.length === 0 ? (
				<Text variant="detail" tone="soft">
					Coffees that average 4 stars, or that you mark “Would buy again”, are listed here.
				</Text>
			) : (
				<ExpandableList
					items={insights.coffeesToBuy}
					initialRowCount={INITIAL_ROW_COUNT}
					renderItem={(coffee, index) => (
						<View key={coffee.key} style={index > 0 && styles.dividedRow}>
							<LinkRow
								title={coffee.name}
								subtitle={describeCoffee(coffee)}
								rating={coffee.rating}
								onPress={() => openCoffee(coffee)}
							/>
						</View>
					)}
				/>
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	dividedRow: {
		marginTop: spacing.sm,
		paddingTop: spacing.sm,
		borderTopWidth: 1,
		borderTopColor: colors.line,
	},
});

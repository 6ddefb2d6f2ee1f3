import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { StyleSheet } from "react-native";

import { getBagName } from "@/app/adapters/primary/react/features/shots/getBagName";
import { formatWeight } from "@/app/adapters/primary/react/format/weights";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import type { BagSelection, SelectedBag } from "@/app/core/insights/insights.model";
import { formatCount } from "@/contract/counts";
import { formatMoney } from "@/contract/money";

import { LinkRow } from "./LinkRow";

interface SelectedBagRowProps {
	bag: SelectedBag;
	selection: BagSelection;
	onPress: () => void;
}

function getValueProps(selection: BagSelection, value: number | null) {
	if (value === null) return {};
	switch (selection.kind) {
		case "used":
			return { value: formatWeight(value) };
		case "priced":
			return selection.currency
				? { value: formatMoney({ amount: value, currency: selection.currency }) }
				: {};
		case "dialledIn":
			return { value: formatCount(value, "shot") };
		default:
			return { rating: value };
	}
}

export function SelectedBagRow({ bag, selection, onPress }: SelectedBagRowProps) {
	const lastUse = `last used ${format(parseISO(bag.lastDate), "d MMM yyyy")}`;
	return (
		<Card style={styles.card}>
			<LinkRow
				title={getBagName({ bagName: bag.name })}
				subtitle={[bag.roaster, lastUse].filter(Boolean).join(" · ")}
				{...getValueProps(selection, bag.value)}
				onPress={onPress}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { marginBottom: spacing.gap },
});

import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { BagDialInSection } from "@/app/adapters/primary/react/features/dialIn/components/BagDialInSection";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";
import { formatCount } from "@/contract/counts";

import { describeAgeAndStock } from "../bagText";
import type { BagDetail } from "../viewModels/useBagDetail";
import { BagActions } from "./BagActions";
import { BagCard } from "./BagCard";
import { BagDetailsCard } from "./BagDetailsCard";
import { BagRecipes } from "./BagRecipes";
import { CompleteBagPrompt } from "./CompleteBagPrompt";

export const BagDetailHeader = memo(function BagDetailHeader({
	detail,
	today,
}: {
	detail: BagDetail;
	today: string;
}) {
	const { bag, shots } = detail;
	return (
		<View style={styles.header}>
			<BagCard bag={bag} caption={describeAgeAndStock(bag, today, shots[0]?.dose_g)} />
			<CompleteBagPrompt bagId={bag.id} />
			<BagRecipes {...detail} />
			{detail.dialIn.isSettled && (
				<>
					<BagDialInSection bag={bag} dialIn={detail.dialIn} />
					<BagDetailsCard bag={bag} today={today} />
					<BagActions bag={bag} today={today} />
					{bag.shotCount > 0 && <SectionHeading title={formatCount(bag.shotCount, "shot")} />}
				</>
			)}
		</View>
	);
});

const styles = StyleSheet.create({
	header: { gap: spacing.gap, paddingBottom: spacing.gap },
});

import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { BagAdvice } from "@/app/adapters/primary/react/features/dialIn/components/BagAdvice";
import { DialInCard } from "@/app/adapters/primary/react/features/dialIn/components/DialInCard";
import { RecordPhoto } from "@/app/adapters/primary/react/features/photos/components/RecordPhoto";
import { StockCard } from "@/app/adapters/primary/react/features/stock/components/StockCard";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { DeferredContent } from "@/app/adapters/primary/react/ui/DeferredContent";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";
import { formatCount } from "@/contract/counts";

import type { BagDetail } from "../viewModels/useBagDetail";
import { BagActions } from "./BagActions";
import { BagDetailsCard } from "./BagDetailsCard";
import { BagRecipes } from "./BagRecipes";
import { BagSummaryCard } from "./BagSummaryCard";
import { CompleteBagPrompt } from "./CompleteBagPrompt";
import { VerdictCard } from "./VerdictCard";

type HeaderProps = { detail: BagDetail; today: string };

export const BagDetailHeader = memo(function BagDetailHeader({ detail, today }: HeaderProps) {
	const { bag } = detail;
	return (
		<View style={styles.header}>
			<BagSummaryCard bag={bag} today={today} />
			{bag.status === "completed" && <VerdictCard bag={bag} />}
			<CompleteBagPrompt bag={bag} />
			<BagRecipes {...detail} />
			<BagAdvice bag={bag} dialIn={detail.dialIn} />
			<DeferredContent>
				<LowerSections detail={detail} today={today} />
			</DeferredContent>
		</View>
	);
});

function LowerSections({ detail: { bag, dialIn }, today }: HeaderProps) {
	return (
		<>
			<StockCard bag={bag} />
			{dialIn.chartedShots && <DialInCard shots={dialIn.chartedShots} bagShotCount={bag.shotCount} />}
			<BagDetailsCard bag={bag} today={today} />
			<BagActions bag={bag} today={today} />
			{bag.photo && <RecordPhoto photo={bag.photo} label="Bag photo" />}
			{bag.shotCount > 0 && <SectionHeading title={formatCount(bag.shotCount, "shot")} />}
		</>
	);
}

const styles = StyleSheet.create({
	header: { gap: spacing.gap, paddingBottom: spacing.gap },
});

import { use } from "react";
import { StyleSheet, View } from "react-native";

import { SyncBanner } from "@/app/adapters/primary/react/features/sync/components/SyncBanner";
import { PersonFilterChip } from "@/app/adapters/primary/react/features/team/components/PersonFilterChip";
import { useAuthorOptions } from "@/app/adapters/primary/react/features/team/viewModels/useAuthorOptions";
import { opacities } from "@/app/adapters/primary/react/theme/colors";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { LoadingState } from "@/app/adapters/primary/react/ui/LoadingState";
import { QueryState } from "@/app/adapters/primary/react/ui/QueryState";
import { TabScreen } from "@/app/adapters/primary/react/ui/TabScreen";
import { useHasLargeText } from "@/app/adapters/primary/react/ui/useHasLargeText";
import { WorkspaceNameContext } from "@/app/adapters/primary/react/ui/WorkspaceNameContext";
import { WrapRow } from "@/app/adapters/primary/react/ui/WrapRow";
import { formatCount } from "@/contract/counts";

import { InsightCards } from "../components/InsightCards";
import { PeriodChip } from "../components/PeriodChip";
import { useInsights } from "../viewModels/useInsights";

export function InsightsScreen() {
	const { query, isOutdated, staleBagCount, period, setPeriod, authorId, setAuthorId, setDimension } =
		useInsights();
	const hasWorkspaceChip = use(WorkspaceNameContext) !== null;
	const hasTeammates = useAuthorOptions().length > 1 || authorId !== undefined;
	const hasFilterRow = useHasLargeText() || hasWorkspaceChip || hasTeammates;
	const periodChip = <PeriodChip period={period} onChange={setPeriod} />;

	return (
		<TabScreen title="Insights" footer={<SyncBanner />} trailing={!hasFilterRow && periodChip}>
			{hasFilterRow && (
				<WrapRow variant="chips">
					{periodChip}
					<PersonFilterChip authorId={authorId} onChange={setAuthorId} />
				</WrapRow>
			)}
			{staleBagCount > 0 ? (
				<LoadingState message={`Adding up your journal: ${formatCount(staleBagCount, "bag")} to go`} />
			) : (
				<QueryState query={query}>
					{(insights) => (
						<View aria-busy={isOutdated} style={[styles.cards, isOutdated && styles.outdated]}>
							<InsightCards insights={insights} onDimensionChange={setDimension} />
						</View>
					)}
				</QueryState>
			)}
		</TabScreen>
	);
}

const styles = StyleSheet.create({
	cards: { flexGrow: 1, gap: spacing.gap },
	outdated: { opacity: opacities.disabled, pointerEvents: "none" },
});

import { StyleSheet, View } from "react-native";

import { CurveComparisonCard } from "@/app/adapters/primary/react/features/curves/components/CurveComparisonCard";
import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { EmptyState } from "@/app/adapters/primary/react/ui/EmptyState";
import { QueryState } from "@/app/adapters/primary/react/ui/QueryState";
import { StackScreen } from "@/app/adapters/primary/react/ui/StackScreen";

import { ComparedShot } from "../components/ComparedShot";
import { ComparisonTable } from "../components/ComparisonTable";
import { useShotComparison } from "../viewModels/useShotComparison";

export function CompareShotsScreen({ route }: ScreenProps<"CompareShots">) {
	const { query, selectLeftShot, selectRightShot } = useShotComparison(route.params.shotId);
	return (
		<StackScreen title="Compare shots">
			<QueryState query={query} errorTitle="These shots couldn’t be loaded">
				{({ left, right, rows }) => (
					<>
						<View style={styles.columns}>
							<ComparedShot label="Left shot" shot={left} onSelect={selectLeftShot} />
							<ComparedShot label="Right shot" shot={right} onSelect={selectRightShot} />
						</View>
						{left && right && <CurveComparisonCard left={left} right={right} />}
						{rows.length > 0 ? (
							<ComparisonTable rows={rows} />
						) : (
							<EmptyState
								icon="git-compare-outline"
								title="Choose two shots"
								message="They can come from any of your bags."
							/>
						)}
					</>
				)}
			</QueryState>
		</StackScreen>
	);
}

const styles = StyleSheet.create({
	columns: { flexDirection: "row", gap: spacing.gap },
});

import { StyleSheet, View } from "react-native";

import { InvitationCard } from "@/app/adapters/primary/react/features/team/components/InvitationCard";
import { useOpenScreen } from "@/app/adapters/primary/react/hooks/useOpenScreen";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Icon } from "@/app/adapters/primary/react/ui/Icon";
import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import { QueryState } from "@/app/adapters/primary/react/ui/QueryState";
import { formatDecimal } from "@/contract/decimal";

import { useFirstRun } from "../viewModels/useFirstRun";
import { FirstRunHeading } from "./FirstRunHeading";
import { StarterRecipeCard } from "./StarterRecipeCard";

/** The content of a journal without shots. */
export function FirstRun() {
	const navigation = useStackNavigation();
	const { openShotForm } = useOpenScreen();
	const { invitations, bagQuery, setupId, setupText, hasEquipment } = useFirstRun();
	const bagId = bagQuery.data?.id;

	function openBagForm() {
		navigation.navigate("BagForm", { bagId, returnTo: "Shots" });
	}

	function openSetupForm() {
		if (setupId || hasEquipment) navigation.navigate("SetupForm", { setupId });
		else navigation.navigate("QuickSetup");
	}

	function openTimer() {
		openShotForm({ bagId, opensTimer: true });
	}

	return (
		<QueryState query={bagQuery}>
			{(bag) => (
				<View style={styles.content}>
					{invitations.map((invitation) => (
						<InvitationCard key={invitation.id} invitation={invitation} />
					))}
					<FirstRunHeading />
					<ListGroup>
						<ListRow
							leading={<StepIcon isDone={bag !== null} />}
							title="Your coffee"
							subtitle={
								bag
									? `${bag.name}, ${formatDecimal(bag.weight_g)} g`
									: "Its roaster, name and weight are enough"
							}
							onPress={openBagForm}
						/>
						<ListRow
							leading={<StepIcon isDone={setupId !== undefined} />}
							title="Your machine and grinder"
							subtitle={setupText ?? "Optional. Advice then learns your grinder"}
							onPress={openSetupForm}
						/>
					</ListGroup>
					<StarterRecipeCard
						action={
							bag
								? { label: "Pull your first shot", icon: "timer-outline", onPress: openTimer }
								: { label: "Add bag", icon: "add", onPress: openBagForm }
						}
					/>
					<ListGroup>
						<ListRow
							icon="download-outline"
							title="Bring your history"
							subtitle="Import from Beanconqueror, Visualizer or a spreadsheet"
							onPress={() => navigation.navigate("Import")}
						/>
					</ListGroup>
				</View>
			)}
		</QueryState>
	);
}

function StepIcon({ isDone }: { isDone: boolean }) {
	return (
		<Icon
			name={isDone ? "checkmark-circle" : "ellipse-outline"}
			size={26}
			tone={isDone ? "balanced" : "faint"}
		/>
	);
}

const styles = StyleSheet.create({
	content: { gap: spacing.gap },
});

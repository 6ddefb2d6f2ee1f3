import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";

import type { BagStatus } from "@/contract/bag";
import type { FormSuggestionParams } from "@/app/core/dialIn/formSuggestionRequest";
import type { SelectedBagsRequest } from "@/app/core/insights/insights.queries";
import type { ShotFilter } from "@/app/core/shots/shots.gateway";
import type { ShotFormRequest } from "@/app/core/shots/usecases/openShotForm";
import type { EquipmentKind } from "@/contract/equipment";

export type TabRoutes = {
	Shots: undefined;
	Bags: { status: BagStatus } | undefined;
	Insights: undefined;
	Equipment: undefined;
	Settings: undefined;
};

interface ShotFormParams extends ShotFormRequest, FormSuggestionParams {
	/** Opens on the full-screen timer, ready to start. */
	opensTimer?: boolean;
	/** Set if the starting state has been requested already. */
	requestId?: string;
	createdBagId?: string;
	createdSetupId?: string;
}

/** A form opened with `returnTo` pops back to that route and merges the id of the new record into its params. */
export type StackRoutes = {
	Tabs: NavigatorScreenParams<TabRoutes> | undefined;
	ShotForm: ShotFormParams;
	ShotDetail: { shotId: string };
	CompareShots: { shotId: string };
	BagForm: { bagId?: string; copyFromBagId?: string; returnTo?: "ShotForm" | "Shots" };
	BagDetail: { bagId: string };
	CoffeeUseForm: { bagId: string; coffeeUseId?: string };
	PortionBatchForm: { bagId: string; batchId?: string };
	EquipmentForm: { equipmentId?: string; kind?: EquipmentKind; returnTo?: "SetupForm" };
	EquipmentDetail: { equipmentId: string };
	CareTaskForm: { equipmentId: string } | { taskId: string };
	Grinder: { grinderId: string };
	DialForm: { grinderId: string };
	SetupForm: { setupId?: string; createdEquipmentId?: string; returnTo?: "ShotForm" };
	QuickSetup: undefined;
	InsightBags: SelectedBagsRequest & { title: string; subtitle: string };
	InsightShots: { filter: ShotFilter; title: string; subtitle: string };
	Import: undefined;
	Export: { teamId?: string } | undefined;
	Account: undefined;
	DisplayName: undefined;
	ChangePassword: { email: string; challengeId: string };
	DeleteAccount: undefined;
	AccountDeleted: undefined;
	Team: undefined;
	Members: undefined;
	Workspaces: undefined;
	Review: undefined;
	Scale: undefined;
	SignIn: { email: string } | undefined;
	CreateAccount: { email: string };
	ForgotPassword: { email: string };
	EnterCode: { purpose: "signIn" | "reset"; email: string; challengeId: string };
};

export type ScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Route>;
export type StackNavigation = NativeStackNavigationProp<StackRoutes>;

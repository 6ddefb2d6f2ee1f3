import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";

import type { BagStatus } from "@/contract/bag";
import type { EquipmentKind } from "@/contract/equipment";
import type { Recipe } from "@/contract/shot";

export type TabRoutes = {
	Shots: undefined;
	Bags: { status: BagStatus } | undefined;
	Equipment: undefined;
	Settings: undefined;
};

interface ShotFormParams {
	/** The shot to edit. Without it, the form creates a shot. */
	shotId?: string;
	/** Resumes the draft of this new shot. */
	draftShotId?: string;
	bagId?: string;
	/** Replaces the pre-fill from the bag's latest shot. */
	recipe?: Recipe;
	/** Names the origin of `recipe` in the form's heading, such as "from your best shot". */
	recipeSource?: string;
	createdBagId?: string;
	createdSetupId?: string;
}

/** A form opened with `returnTo` pops back to that route and merges the id of the new record into its params. */
export type StackRoutes = {
	Tabs: NavigatorScreenParams<TabRoutes> | undefined;
	ShotForm: ShotFormParams;
	ShotDetail: { shotId: string };
	BagForm: { bagId?: string; copyFromBagId?: string; returnTo?: "ShotForm" };
	BagDetail: { bagId: string };
	EquipmentForm: { equipmentId?: string; kind?: EquipmentKind; returnTo?: "SetupForm" };
	SetupForm: { setupId?: string; createdEquipmentId?: string; returnTo?: "ShotForm" };
	Import: undefined;
	Export: undefined;
	Account: undefined;
	DeleteAccount: undefined;
	Team: undefined;
	Members: undefined;
	Workspaces: undefined;
	SignIn: undefined;
	CreateAccount: { email: string };
	ForgotPassword: { email: string };
	EnterCode: { purpose: "signIn" | "reset"; email: string; challengeId: string; returnTo?: "Account" };
};

export type ScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Route>;
export type StackNavigation = NativeStackNavigationProp<StackRoutes>;

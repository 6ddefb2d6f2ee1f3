import { act, render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import type { ComponentType } from "react";
import { AppRegistry } from "react-native";

import { SignInScreen } from "@/app/adapters/primary/react/features/account/screens/SignInScreen";
import type { StackRoutes, TabRoutes } from "@/app/adapters/primary/react/navigation/routes";
import { TabNavigator } from "@/app/adapters/primary/react/navigation/TabNavigator";
import { createDeviceGateways } from "@/app/adapters/secondary/device/createDeviceGateways";
import { addBag, addEquipment, addSetup, addShot } from "@/test/support/app/journalActions";
import { renderApp } from "@/test/support/app/renderApp";
import { pressTab } from "@/test/support/app/screenActions";
import { buildSession, startTestApp } from "@/test/support/app/startTestApp";

jest.mock("expo", () => {
	const expo = jest.requireActual("expo");
	return { ...expo, registerRootComponent: jest.fn(expo.registerRootComponent) };
});
jest.mock("expo-constants", () => ({ expoConfig: { extra: { apiUrl: "https://api.example.com" } } }));
jest.mock("expo-secure-store", () => ({ getItemAsync: async () => null, deleteItemAsync: async () => {} }));
jest.mock("expo-sqlite", () => ({}));
jest.mock("react-native-ble-manager", () => ({}));

type RecordIds = Record<"bagId" | "shotId" | "equipmentId" | "setupId", string>;
type SignedOutRoute = "SignIn" | "CreateAccount" | "ForgotPassword" | "EnterCode";

/** A new route fails the type check until it has a case. */
type RouteCases<Routes extends keyof StackRoutes> = {
	[Route in Routes]: { heading: string; getParams?(ids: RecordIds): StackRoutes[Route] };
};

const email = "owner@example.com";

const SIGNED_OUT_ROUTES: RouteCases<SignedOutRoute> = {
	SignIn: { heading: "Pucknote" },
	CreateAccount: { heading: "Start your journal", getParams: () => ({ email }) },
	ForgotPassword: { heading: "Reset your password", getParams: () => ({ email }) },
	EnterCode: {
		heading: "Check your e-mail",
		getParams: () => ({ email, purpose: "signIn", challengeId: "challenge" }),
	},
};

const SIGNED_IN_ROUTES: RouteCases<Exclude<keyof StackRoutes, SignedOutRoute | "Tabs" | "AccountDeleted">> = {
	ShotForm: { heading: "Edit shot", getParams: ({ shotId }) => ({ shotId }) },
	ShotDetail: { heading: "Guji Hambela", getParams: ({ shotId }) => ({ shotId }) },
	CompareShots: { heading: "Compare shots", getParams: ({ shotId }) => ({ shotId }) },
	BagForm: { heading: "Edit bag", getParams: ({ bagId }) => ({ bagId }) },
	BagDetail: { heading: "Bag", getParams: ({ bagId }) => ({ bagId }) },
	CoffeeUseForm: { heading: "Used elsewhere", getParams: ({ bagId }) => ({ bagId }) },
	PortionBatchForm: { heading: "Freeze portions", getParams: ({ bagId }) => ({ bagId }) },
	EquipmentForm: { heading: "Edit item", getParams: ({ equipmentId }) => ({ equipmentId }) },
	Grinder: { heading: "Dial", getParams: ({ equipmentId }) => ({ grinderId: equipmentId }) },
	DialForm: { heading: "Edit dial", getParams: ({ equipmentId }) => ({ grinderId: equipmentId }) },
	EquipmentDetail: { heading: "Care", getParams: ({ equipmentId }) => ({ equipmentId }) },
	CareTaskForm: { heading: "New task", getParams: ({ equipmentId }) => ({ equipmentId }) },
	SetupForm: { heading: "Edit setup", getParams: ({ setupId }) => ({ setupId }) },
	QuickSetup: { heading: "New setup" },
	InsightBags: {
		heading: "Shots to dial in",
		getParams: () => ({
			title: "Shots to dial in",
			subtitle: "All time",
			filter: { personId: "", unit: "month", startDate: null },
			selection: { kind: "dialledIn" },
		}),
	},
	InsightShots: {
		heading: "All shots",
		getParams: () => ({ title: "All shots", subtitle: "All time", filter: {} }),
	},
	Import: { heading: "Import" },
	Export: { heading: "Export" },
	Account: { heading: "Account" },
	DisplayName: { heading: "Your name" },
	ChangePassword: { heading: "Check your e-mail", getParams: () => ({ email, challengeId: "challenge" }) },
	DeleteAccount: { heading: "Delete account" },
	Team: { heading: "Team" },
	Members: { heading: "Members" },
	Workspaces: { heading: "Workspaces" },
	Review: { heading: "Review" },
	Scale: { heading: "Bluetooth scale" },
};

const TAB_NAMES: (keyof TabRoutes)[] = ["Shots", "Bags", "Insights", "Equipment", "Settings"];

/** Renders an offline journal with one record of each kind. */
async function renderJournal({ isSignedIn }: { isSignedIn: boolean }): Promise<RecordIds> {
	// The fake clock leaves no sync retry running after a test, and the fake storage holds the session.
	const { clock, sessionStorage, ...phoneAdapters } = createDeviceGateways();
	const app = await startTestApp({ gatewayOverrides: phoneAdapters });
	const equipmentId = await addEquipment(app);
	const setupId = await addSetup(app, { grinder_id: equipmentId });
	const bagId = await addBag(app);
	const shotId = await addShot(app, bagId, { setup_id: setupId, equipment_ids: [equipmentId] });
	if (!isSignedIn) await app.device.sessionStorage.clearSession();
	await renderApp(app);
	return { bagId, shotId, equipmentId, setupId };
}

async function navigateFrom<Props>(currentScreen: ComponentType<Props>, route: string, params?: object) {
	await act(async () => screen.UNSAFE_getByType(currentScreen).props.navigation.navigate(route, params));
}

async function expectHeading(name: string) {
	expect(await screen.findAllByRole("heading", { name })).not.toHaveLength(0);
}

it("registers an app that opens on Sign-in at its first launch", async () => {
	jest.requireActual("@/index");
	expect(AppRegistry.getAppKeys()).toContain("main");
	const App = jest.mocked(registerRootComponent).mock.lastCall![0] as ComponentType;
	render(<App />);

	expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

it.each(TAB_NAMES)("renders the %s tab", async (tabName) => {
	await renderJournal({ isSignedIn: true });
	await pressTab(tabName);
	await expectHeading(tabName);
});

it.each(Object.entries(SIGNED_IN_ROUTES))("renders %s", async (route, { heading, getParams }) => {
	const ids = await renderJournal({ isSignedIn: true });
	await navigateFrom(TabNavigator, route, getParams?.(ids));
	await expectHeading(heading);
});

it.each(Object.entries(SIGNED_OUT_ROUTES))("renders %s", async (route, { heading, getParams }) => {
	const ids = await renderJournal({ isSignedIn: false });
	await navigateFrom(SignInScreen, route, getParams?.(ids));
	await expectHeading(heading);
});

it("renders AccountDeleted", async () => {
	const session = { ...buildSession(), isAccountDeleted: true };
	await renderApp(await startTestApp({ session }));
	await expectHeading("This account has been deleted");
});

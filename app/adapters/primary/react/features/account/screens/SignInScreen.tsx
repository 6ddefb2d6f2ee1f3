import { TabScreen } from "@/app/adapters/primary/react/ui/TabScreen";

export function SignInScreen() {
	return <TabScreen title="SignIn">{null}</TabScreen>;
}

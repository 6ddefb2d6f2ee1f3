import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";

import { CodeForm } from "../components/CodeForm";

/** Not one of `signInScreens`, which close when the session expires, as it does if the change's response is lost. */
export function ChangePasswordScreen({ navigation, route }: ScreenProps<"ChangePassword">) {
	const { email, challengeId } = route.params;
	return (
		<CodeForm
			request={{ purpose: "reset", email }}
			message={`We’ve sent a code to ${email}.`}
			initialChallengeId={challengeId}
			onSignedIn={() => navigation.popTo("Account")}
		/>
	);
}

import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";

import { CodeForm } from "../components/CodeForm";

export function EnterCodeScreen({ navigation, route }: ScreenProps<"EnterCode">) {
	const { purpose, email, challengeId, returnTo } = route.params;
	return (
		<CodeForm
			request={{ purpose, email }}
			initialChallengeId={challengeId}
			onSignedIn={returnTo && (() => navigation.popTo(returnTo))}
		/>
	);
}

import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";

import { CodeForm } from "../components/CodeForm";

export function EnterCodeScreen({ route }: ScreenProps<"EnterCode">) {
	const { purpose, email, challengeId } = route.params;
	return <CodeForm request={{ purpose, email }} initialChallengeId={challengeId} />;
}

import { Button } from "@/app/adapters/primary/react/ui/Button";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { TeamSummary } from "@/contract/api/accounts";

import { useOwnershipNotice } from "../viewModels/useOwnershipNotice";

export function OwnershipCard({ team }: { team: TeamSummary }) {
	const { dismissNotice } = useOwnershipNotice(team.id);
	return (
		<Card variant="accent">
			<Eyebrow tone="crema">New owner</Eyebrow>
			<Text variant="subheading">“{team.name}” has passed to you</Text>
			<Text variant="detail" tone="soft">
				Its owner has left. Every bag and shot is still there. You can invite people, and leave the team or
				delete its workspace.
			</Text>
			<Button variant="secondary" size="compact" label="Got it" onPress={dismissNotice} />
		</Card>
	);
}

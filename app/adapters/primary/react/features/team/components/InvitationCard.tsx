import { StyleSheet, View } from "react-native";

import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { ReceivedInvitation } from "@/app/core/team/team.model";
import { formatNameAndAddress } from "@/contract/people";

import { useInvitationAnswer } from "../viewModels/useInvitationAnswer";

export function InvitationCard({ invitation }: { invitation: ReceivedInvitation }) {
	const { accepting, declining } = useInvitationAnswer(invitation);
	const sender = formatNameAndAddress({
		email: invitation.owner_email,
		display_name: invitation.owner_display_name,
	});
	return (
		<Card variant="accent">
			<Eyebrow tone="crema">Invitation</Eyebrow>
			<Text variant="subheading">Join “{invitation.team_name}”</Text>
			<Text variant="detail" tone="soft">
				{sender} invited you to share bags, equipment and shots. You keep your own workspace too.
			</Text>
			<View style={styles.buttons}>
				<Button
					variant="secondary"
					size="compact"
					label="Decline"
					isBusy={declining.isRunning}
					disabled={accepting.isRunning}
					onPress={declining.runAction}
					style={styles.button}
				/>
				<Button
					size="compact"
					label="Accept"
					isBusy={accepting.isRunning}
					disabled={declining.isRunning}
					onPress={accepting.runAction}
					style={styles.button}
				/>
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	buttons: { flexDirection: "row", gap: 10, marginTop: spacing.xs },
	button: { flex: 1 },
});

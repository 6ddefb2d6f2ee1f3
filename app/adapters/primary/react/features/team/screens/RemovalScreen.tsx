import { Banner } from "@/app/adapters/primary/react/ui/Banner";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { ConfirmSheet } from "@/app/adapters/primary/react/ui/ConfirmSheet";
import { EmptyState } from "@/app/adapters/primary/react/ui/EmptyState";
import { FormError } from "@/app/adapters/primary/react/ui/FormError";
import { QueryState } from "@/app/adapters/primary/react/ui/QueryState";
import { StackScreen } from "@/app/adapters/primary/react/ui/StackScreen";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { RemovedTeam } from "@/app/core/team/team.model";
import { formatCount } from "@/contract/counts";

import { InvitationCard } from "../components/InvitationCard";
import { useRemovalNotice } from "../viewModels/useRemovalNotice";

export function RemovalScreen({ team }: { team: RemovedTeam }) {
	const {
		newInvitation,
		workQuery,
		shotBatches,
		otherWork,
		confirmSheetProps,
		sendShots,
		eraseTeam,
		isErasing,
		errorMessage,
	} = useRemovalNotice(team);
	return (
		<StackScreen leading="none">
			<QueryState query={workQuery} errorMessage="Nothing has been erased. Try again.">
				{({ shots }) => (
					<>
						<EmptyState
							icon="people-outline"
							title={`You’re no longer in “${team.name}”`}
							message="Its bags, equipment and shots will be erased from this phone. Your own workspace isn’t affected."
						/>
						{newInvitation && <InvitationCard invitation={newInvitation} />}
						{shots.length > 0 && (
							<Card variant="accent">
								<Text variant="subheading">{formatCount(shots.length, "shot")} never synced</Text>
								<Text variant="detail" tone="soft">
									This phone has the only copy. Send yourself the recipes and notes before you continue.
									Photos aren’t included.
								</Text>
								{shotBatches.map((batch, index) => (
									<Button
										key={index}
										icon="share-outline"
										label={shotBatches.length > 1 ? `Send part ${index + 1} as text` : "Send as text"}
										onPress={() => sendShots(batch)}
									/>
								))}
							</Card>
						)}
						{otherWork && (
							<Banner
								tone="danger"
								icon="alert-circle"
								text={`You’ll also lose ${otherWork}. If the owner invites you back before you continue, you keep everything.`}
							/>
						)}
						<FormError message={errorMessage} />
						<Button
							variant={shots.length > 0 ? "secondary" : "primary"}
							label="Erase and continue"
							isBusy={isErasing}
							onPress={eraseTeam}
						/>
						<ConfirmSheet
							{...confirmSheetProps}
							title="Erase what never synced?"
							message="Anything you haven’t sent to yourself will be gone for good."
							confirmLabel="Erase"
							isDestructive
						/>
					</>
				)}
			</QueryState>
		</StackScreen>
	);
}

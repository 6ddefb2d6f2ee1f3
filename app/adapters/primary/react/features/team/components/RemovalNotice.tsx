import { Button } from "@/app/adapters/primary/react/ui/Button";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { ConfirmSheet } from "@/app/adapters/primary/react/ui/ConfirmSheet";
import { QueryState } from "@/app/adapters/primary/react/ui/QueryState";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { RemovedTeam } from "@/app/core/team/team.model";

import { usePendingRemoval } from "../viewModels/usePendingRemoval";
import { useRemovalNotice } from "../viewModels/useRemovalNotice";

function RemovalChoices({ workText, moving, erasing, confirmation }: ReturnType<typeof useRemovalNotice>) {
	if (workText === "") {
		return (
			<>
				<Text variant="detail" tone="soft">
					Its workspace is still on this phone, with no unsent work of yours.
				</Text>
				<Button
					variant="secondary"
					size="compact"
					label="Erase from this phone"
					isBusy={erasing.isRunning}
					onPress={erasing.runAction}
				/>
			</>
		);
	}
	return (
		<>
			<Text variant="detail" tone="soft">
				Only this phone has {workText}.
			</Text>
			<Button
				size="compact"
				label="Move to my workspace"
				isBusy={moving.isRunning}
				onPress={moving.runAction}
			/>
			<Button
				variant="link"
				label="Erase instead"
				disabled={moving.isRunning}
				onPress={() => confirmation.requestConfirmation(workText)}
			/>
			<ConfirmSheet
				{...confirmation.sheetProps}
				title="Erase what never synced?"
				message={`You’ll lose ${workText} for good.`}
				confirmLabel="Erase"
				isDestructive
			/>
		</>
	);
}

function RemovalCard({ team }: { team: RemovedTeam }) {
	const model = useRemovalNotice(team);
	return (
		<Card variant="accent">
			<Text role="heading" variant="subheading">
				You’re no longer in “{team.name}”
			</Text>
			<QueryState query={model.workQuery} errorMessage="Nothing has been erased. Try again.">
				{() => <RemovalChoices {...model} />}
			</QueryState>
		</Card>
	);
}

/** Renders nothing unless this device holds the workspace of a team that the user is no longer in. */
export function RemovalNotice() {
	const team = usePendingRemoval();
	return team && <RemovalCard key={team.id} team={team} />;
}

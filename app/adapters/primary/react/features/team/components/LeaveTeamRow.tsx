import { Banner } from "@/app/adapters/primary/react/ui/Banner";
import { ConfirmSheet } from "@/app/adapters/primary/react/ui/ConfirmSheet";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import type { Member } from "@/app/core/team/team.model";
import { getShortName } from "@/contract/people";

import { useLeaveTeam } from "../viewModels/useLeaveTeam";

type LeaveTeamRowProps = { teamName: string; successor?: Member; disabled: boolean };

export function LeaveTeamRow({ teamName, successor, disabled }: LeaveTeamRowProps) {
	const { localWork, openSheet, sheetProps } = useLeaveTeam(teamName);
	return (
		<>
			<ListRow
				icon="exit-outline"
				title="Leave team"
				subtitle={successor && `${getShortName(successor)} becomes the owner`}
				tone="danger"
				chevron="none"
				disabled={disabled}
				onPress={openSheet}
			/>
			<ConfirmSheet
				{...sheetProps}
				title={`Leave “${teamName}”?`}
				message="Its workspace is erased from this phone, and the links you created in it stop working. The shots you logged stay with the team."
				confirmLabel="Leave team"
				isDestructive
			>
				{localWork && (
					<Banner
						icon="alert-circle-outline"
						text={`This phone has ${localWork}. Whatever can’t be sent first moves to your own workspace.`}
					/>
				)}
			</ConfirmSheet>
		</>
	);
}

import { ConfirmSheet } from "@/app/adapters/primary/react/ui/ConfirmSheet";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";

import { useLeaveTeam } from "../viewModels/useLeaveTeam";

export function LeaveTeamRow({ teamName, disabled }: { teamName: string; disabled: boolean }) {
	const { requestConfirmation, sheetProps } = useLeaveTeam();
	return (
		<>
			<ListRow
				icon="exit-outline"
				title="Leave team"
				tone="danger"
				chevron="none"
				disabled={disabled}
				onPress={() => requestConfirmation(teamName)}
			/>
			<ConfirmSheet
				{...sheetProps}
				title={`Leave “${teamName}”?`}
				message="Its journal is erased from this phone, and the links you shared from it stop working. The shots you logged stay with the team."
				confirmLabel="Leave team"
				isDestructive
			/>
		</>
	);
}

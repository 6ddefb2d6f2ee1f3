import { Banner } from "@/app/adapters/primary/react/ui/Banner";
import { ConfirmSheet } from "@/app/adapters/primary/react/ui/ConfirmSheet";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";

import { useDeleteWorkspace } from "../viewModels/useDeleteWorkspace";

export function DeleteWorkspaceRow({ teamName, disabled }: { teamName: string; disabled: boolean }) {
	const { requestConfirmation, sheetProps, openExport } = useDeleteWorkspace();
	return (
		<>
			<ListRow
				icon="trash-outline"
				title="Delete workspace"
				subtitle="You’re this team’s only member"
				tone="danger"
				chevron="none"
				disabled={disabled}
				onPress={() => requestConfirmation(teamName)}
			/>
			<ConfirmSheet
				{...sheetProps}
				title={`Delete “${teamName}”?`}
				message="Its bags, equipment, shots and photos are erased for good, and its links stop working. Your own workspace isn’t affected."
				confirmLabel="Delete workspace"
				isDestructive
			>
				<Banner
					icon="share-outline"
					text="Want a copy first?"
					action={{ label: "Export", onPress: openExport }}
				/>
			</ConfirmSheet>
		</>
	);
}

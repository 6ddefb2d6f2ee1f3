import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { ConfirmSheet } from "@/app/adapters/primary/react/ui/ConfirmSheet";
import { EmptyState } from "@/app/adapters/primary/react/ui/EmptyState";
import { FormError } from "@/app/adapters/primary/react/ui/FormError";
import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import { Pill } from "@/app/adapters/primary/react/ui/Pill";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";
import { StackScreen } from "@/app/adapters/primary/react/ui/StackScreen";

import { useDeletedAccount } from "../viewModels/useDeletedAccount";

export function AccountDeletedScreen({ navigation }: ScreenProps<"AccountDeleted">) {
	const { email, workspaces, selecting, erasure } = useDeletedAccount();
	return (
		<StackScreen leading="none">
			<EmptyState
				icon="person-remove-outline"
				title="This account has been deleted"
				message={`The journal of ${email} is still on this phone. Export what you want to keep, then erase it.`}
			/>
			{workspaces.length > 1 && (
				<>
					<SectionHeading title="Workspace to export" />
					<ListGroup>
						{workspaces.map((workspace) => (
							<ListRow
								key={workspace.id}
								icon="home-outline"
								title={workspace.name}
								subtitle={workspace.unsyncedWork ? `${workspace.unsyncedWork} never synced` : undefined}
								trailing={workspace.isOpen && <Pill label="Selected" tone="crema" icon="checkmark" />}
								chevron="none"
								onPress={workspace.isOpen ? undefined : () => selecting.runAction(workspace)}
							/>
						))}
					</ListGroup>
				</>
			)}
			<FormError message={selecting.errorMessage} />
			<Button icon="share-outline" label="Export" onPress={() => navigation.navigate("Export")} />
			<Button
				variant="secondary"
				label="Erase from this phone"
				onPress={() => erasure.requestConfirmation(email)}
			/>
			<ConfirmSheet
				{...erasure.sheetProps}
				title="Erase this phone’s copy?"
				message="Every workspace is erased from this phone, with its photos. This can’t be undone."
				confirmLabel="Erase"
				isDestructive
			/>
		</StackScreen>
	);
}

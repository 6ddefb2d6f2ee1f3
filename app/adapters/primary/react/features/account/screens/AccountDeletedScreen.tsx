import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { ConfirmSheet } from "@/app/adapters/primary/react/ui/ConfirmSheet";
import { EmptyState } from "@/app/adapters/primary/react/ui/EmptyState";
import { StackScreen } from "@/app/adapters/primary/react/ui/StackScreen";

import { useDeletedAccount } from "../viewModels/useDeletedAccount";

export function AccountDeletedScreen({ navigation }: ScreenProps<"AccountDeleted">) {
	const { email, workspaceCount, erasure } = useDeletedAccount();
	return (
		<StackScreen leading="none">
			<EmptyState
				icon="person-remove-outline"
				title="This account has been deleted"
				message={`The journal of ${email} is still on this phone. Export ${workspaceCount > 1 ? "each workspace that" : "what"} you want to keep, then erase it.`}
			/>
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

import { ConfirmSheet } from "@/app/adapters/primary/react/ui/ConfirmSheet";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";

import { useSignOut } from "../viewModels/useSignOut";

export function SignOutRow() {
	const { localWork, openSheet, sheetProps } = useSignOut();
	return (
		<>
			<ListRow icon="log-out-outline" title="Sign out" chevron="none" onPress={openSheet} />
			<ConfirmSheet
				{...sheetProps}
				title="Sign out?"
				message={
					localWork
						? `You’ll lose ${localWork}. Signing out erases this phone’s copy of every workspace.`
						: "Everything you’ve saved is synced. This phone’s copy of your journal is erased, and comes back when you sign in again."
				}
				confirmLabel={localWork ? "Sign out anyway" : "Sign out"}
				isDestructive={localWork !== null}
			/>
		</>
	);
}

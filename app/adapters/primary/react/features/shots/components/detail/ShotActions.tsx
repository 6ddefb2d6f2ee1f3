import { ShareSheet } from "@/app/adapters/primary/react/features/sharing/components/ShareSheet";
import { ActionTiles } from "@/app/adapters/primary/react/ui/ActionTiles";
import { ConfirmSheet } from "@/app/adapters/primary/react/ui/ConfirmSheet";
import type { Shot } from "@/app/core/shots/shots.gateway";

import { useShotActions } from "../../viewModels/useShotActions";

export function ShotActions({ shot }: { shot: Shot }) {
	const { openSheet, setOpenSheet, editShot, duplicateShot, deletion } = useShotActions(shot);
	const closeSheet = () => setOpenSheet(null);
	return (
		<>
			<ActionTiles
				actions={[
					{ label: "Edit", icon: "create-outline", onPress: editShot },
					{
						label: "Duplicate",
						"aria-label": "Duplicate as new shot",
						icon: "copy-outline",
						onPress: duplicateShot,
					},
					{ label: "Share", icon: "share-outline", onPress: () => setOpenSheet("share") },
					{ label: "Delete", icon: "trash-outline", tone: "danger", onPress: () => setOpenSheet("delete") },
				]}
			/>
			<ShareSheet shotId={shot.id} isOpen={openSheet === "share"} onClose={closeSheet} />
			<ConfirmSheet
				isDestructive
				isOpen={openSheet === "delete"}
				onClose={closeSheet}
				title="Delete this shot?"
				message="Its dose goes back into the bag, and any link to it stops working."
				confirmLabel="Delete shot"
				onConfirm={deletion.runAction}
				isBusy={deletion.isRunning}
				error={deletion.errorMessage}
			/>
		</>
	);
}

import { ConfirmSheet } from "@/app/adapters/primary/react/ui/ConfirmSheet";
import type { RecordKey } from "@/contract/records";

import { useDeleteRecord } from "../viewModels/useDeleteRecord";

interface DeleteRecordSheetProps {
	isOpen: boolean;
	onClose: () => void;
	recordKey: RecordKey;
	recordName: string;
	onDeleted: () => void;
}

export function DeleteRecordSheet({
	isOpen,
	onClose,
	recordKey,
	recordName,
	onDeleted,
}: DeleteRecordSheetProps) {
	const deletion = useDeleteRecord(recordKey, () => {
		onClose();
		onDeleted();
	});

	function cancelDeletion() {
		deletion.clearError();
		onClose();
	}

	return (
		<ConfirmSheet
			isDestructive
			isOpen={isOpen}
			onClose={cancelDeletion}
			title={`Delete ${recordName}?`}
			message="It will be removed from every phone. This can’t be undone."
			confirmLabel="Delete"
			onConfirm={deletion.runAction}
			isBusy={deletion.isRunning}
			error={deletion.errorMessage}
		/>
	);
}

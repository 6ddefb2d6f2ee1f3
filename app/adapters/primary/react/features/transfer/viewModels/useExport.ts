import { useState } from "react";

import { useAppDispatch, useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import { selectIsAccountDeleted } from "@/app/core/account/account.selector";
import { transferQueries } from "@/app/core/transfer/transfer.queries";
import { type BackupExport, exportBackup } from "@/app/core/transfer/usecases/exportBackup";
import { exportShotsCsv } from "@/app/core/transfer/usecases/exportShotsCsv";

import { useCancellableTask } from "./useCancellableTask";

const FAILURE_MESSAGE = "The export failed. Check that your phone has free space and try again.";

export function useExport() {
	const dispatch = useAppDispatch();
	const countsQuery = transferQueries.useCountJournalRecordsQuery();
	const [incompleteBackup, setIncompleteBackup] = useState<BackupExport | null>(null);

	const csvTask = useCancellableTask(async (task) => {
		const file = await dispatch(exportShotsCsv(task));
		await file.openShareSheet();
	}, FAILURE_MESSAGE);

	const backupTask = useCancellableTask(async (task) => {
		const backup = await dispatch(exportBackup(task));
		if (backup.missingAttachments.length > 0) setIncompleteBackup(backup);
		else await backup.file.openShareSheet();
	}, FAILURE_MESSAGE);

	const incompleteBackupSharing = useAsyncAction(async () => {
		await incompleteBackup?.file.openShareSheet();
		setIncompleteBackup(null);
	}, FAILURE_MESSAGE);

	return {
		countsQuery,
		csvTask,
		backupTask,
		missingAttachments: incompleteBackup?.missingAttachments ?? [],
		isAccountDeleted: useAppSelector(selectIsAccountDeleted),
		incompleteBackupSharing,
		dismissIncompleteBackup: () => setIncompleteBackup(null),
	};
}

import { useEffect, useEffectEvent, useState } from "react";

import { useAppDispatch, useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import { selectLastSyncedAt } from "@/app/core/sync/sync.selector";
import type { TaskOptions } from "@/app/core/transfer/ProgressTracker";
import { transferQueries } from "@/app/core/transfer/transfer.queries";
import { type BackupExport, exportBackup } from "@/app/core/transfer/usecases/exportBackup";
import { exportCsv } from "@/app/core/transfer/usecases/exportCsv";
import { type StaleJournal, syncForExport } from "@/app/core/transfer/usecases/syncForExport";
import type { TeamSummary } from "@/contract/api/accounts";

import { describeExportGaps } from "../exportGapText";
import { listSpreadsheetOptions, type SpreadsheetOption } from "../spreadsheetOptions";
import { useCancellableTask } from "./useCancellableTask";

const FAILURE_MESSAGE = "The export failed. Check that your phone has free space and try again.";

type ExportResult = BackupExport & { staleJournal: StaleJournal | null };

export function useExport(team: TeamSummary) {
	const dispatch = useAppDispatch();
	const countsQuery = transferQueries.useCountJournalRecordsQuery(team.id);
	const lastSyncedAt = useAppSelector((state) => selectLastSyncedAt(state, team.id));
	const [incompleteExport, setIncompleteExport] = useState<ExportResult | null>(null);
	const [chosenSpreadsheet, setChosenSpreadsheet] = useState<SpreadsheetOption | null>(null);
	const spreadsheetOptions = countsQuery.data ? listSpreadsheetOptions(countsQuery.data) : [];
	const spreadsheet = chosenSpreadsheet ?? spreadsheetOptions[0];

	// A workspace that is not open is stale or absent on this device, and so would be its counts.
	const fetching = useAsyncAction(async () => {
		await dispatch(syncForExport(team.id));
	});
	const startFetching = useEffectEvent(fetching.runAction);
	useEffect(() => void startFetching(), []);

	function syncFirst({ onProgress, signal }: TaskOptions) {
		onProgress?.({ stepLabel: "Syncing", fraction: 0 });
		return dispatch(syncForExport(team.id, signal));
	}

	async function shareIfComplete(result: ExportResult): Promise<void> {
		if (result.staleJournal === null && result.missingAttachments.length === 0)
			await result.file.openShareSheet();
		else setIncompleteExport(result);
	}

	const csvTask = useCancellableTask(async (task) => {
		if (!spreadsheet) return;
		const staleJournal = await syncFirst(task);
		const file = await dispatch(exportCsv(spreadsheet.format, team, task));
		await shareIfComplete({ file, missingAttachments: [], staleJournal });
	}, FAILURE_MESSAGE);

	const backupTask = useCancellableTask(async (task) => {
		const staleJournal = await syncFirst(task);
		await shareIfComplete({ ...(await dispatch(exportBackup(team, task))), staleJournal });
	}, FAILURE_MESSAGE);

	const sharing = useAsyncAction(async () => {
		await incompleteExport?.file.openShareSheet();
		setIncompleteExport(null);
	}, FAILURE_MESSAGE);

	const { staleJournal = null, missingAttachments = [] } = incompleteExport ?? {};
	return {
		countsQuery,
		isJournalFetched: lastSyncedAt !== null,
		fetching,
		spreadsheetOptions,
		spreadsheet,
		selectSpreadsheet: (option: SpreadsheetOption) => setChosenSpreadsheet(option),
		csvTask,
		backupTask,
		gapSheetProps: {
			...describeExportGaps(staleJournal, missingAttachments),
			isOpen: incompleteExport !== null,
			isBusy: sharing.isRunning,
			error: sharing.errorMessage,
			onConfirm: sharing.runAction,
			onClose: () => setIncompleteExport(null),
		},
	};
}

export type ExportViewModel = ReturnType<typeof useExport>;

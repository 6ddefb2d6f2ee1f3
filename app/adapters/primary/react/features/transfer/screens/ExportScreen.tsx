import { Card } from "@/app/adapters/primary/react/ui/Card";
import { ConfirmSheet } from "@/app/adapters/primary/react/ui/ConfirmSheet";
import { EmptyState } from "@/app/adapters/primary/react/ui/EmptyState";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import { Pill } from "@/app/adapters/primary/react/ui/Pill";
import { QueryState } from "@/app/adapters/primary/react/ui/QueryState";
import { StackScreen } from "@/app/adapters/primary/react/ui/StackScreen";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { WrapRow } from "@/app/adapters/primary/react/ui/WrapRow";
import { formatAttachmentCounts, listCountPhrases } from "@/app/core/transfer/counts";
import type { JournalCounts } from "@/app/core/transfer/snapshot.gateway";
import { formatCount } from "@/contract/counts";

import { TaskButton } from "../components/TaskButton";
import type { CancellableTask } from "../viewModels/useCancellableTask";
import { useExport } from "../viewModels/useExport";

interface ExportCardsProps {
	counts: JournalCounts;
	backupTask: CancellableTask;
	csvTask: CancellableTask;
}

function ExportCards({ counts, backupTask, csvTask }: ExportCardsProps) {
	const countPhrases = listCountPhrases(counts);
	if (countPhrases.length === 0) {
		return (
			<EmptyState
				icon="share-outline"
				title="Nothing to export yet"
				message="Add a bag and pull a shot, then take your journal anywhere."
			/>
		);
	}
	return (
		<>
			<Card>
				<Eyebrow>Zip file</Eyebrow>
				<Text variant="title">Full backup</Text>
				<Text tone="soft">
					Your whole journal, ready to import into any Pucknote account. Photos missing from this phone are
					downloaded first.
				</Text>
				<WrapRow>
					{countPhrases.map((phrase) => (
						<Pill key={phrase} label={phrase} />
					))}
				</WrapRow>
				<TaskButton
					task={backupTask}
					label="Export backup"
					icon="share-outline"
					disabled={csvTask.isRunning}
				/>
			</Card>
			<Card>
				<Eyebrow>CSV file</Eyebrow>
				<Text variant="title">Shots spreadsheet</Text>
				<Text tone="soft">
					One row for each shot, with its bag, equipment, taste and notes. It has no photos.
				</Text>
				<WrapRow>
					<Pill label={formatCount(counts.shots, "shot")} />
				</WrapRow>
				<TaskButton
					task={csvTask}
					variant="secondary"
					label="Export CSV"
					icon="grid-outline"
					disabled={backupTask.isRunning || counts.shots === 0}
				/>
			</Card>
		</>
	);
}

export function ExportScreen() {
	const model = useExport();
	return (
		<StackScreen title="Export">
			<QueryState query={model.countsQuery}>
				{(counts) => <ExportCards counts={counts} backupTask={model.backupTask} csvTask={model.csvTask} />}
			</QueryState>
			<ConfirmSheet
				isOpen={model.missingAttachments.length > 0}
				onClose={model.dismissIncompleteBackup}
				title={`${formatAttachmentCounts(model.missingAttachments)} ${model.missingAttachments.length === 1 ? "is" : "are"} missing`}
				message={
					model.isAccountDeleted
						? "Everything on this phone is in the backup. A deleted account can’t download the rest."
						: "Everything else is in the backup. To include what couldn’t be downloaded, check your connection and export again."
				}
				confirmLabel="Export anyway"
				onConfirm={model.incompleteBackupSharing.runAction}
				isBusy={model.incompleteBackupSharing.isRunning}
				error={model.incompleteBackupSharing.errorMessage}
			/>
		</StackScreen>
	);
}

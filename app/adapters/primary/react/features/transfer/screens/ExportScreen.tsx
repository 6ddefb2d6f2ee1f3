import { View } from "react-native";

import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Chip } from "@/app/adapters/primary/react/ui/Chip";
import { ConfirmSheet } from "@/app/adapters/primary/react/ui/ConfirmSheet";
import { EmptyState } from "@/app/adapters/primary/react/ui/EmptyState";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import { LoadingState } from "@/app/adapters/primary/react/ui/LoadingState";
import { Pill } from "@/app/adapters/primary/react/ui/Pill";
import { QueryState } from "@/app/adapters/primary/react/ui/QueryState";
import { StackScreen } from "@/app/adapters/primary/react/ui/StackScreen";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { WrapRow } from "@/app/adapters/primary/react/ui/WrapRow";
import { listCountPhrases } from "@/app/core/transfer/counts";
import type { JournalCounts } from "@/app/core/transfer/snapshot.gateway";
import type { TeamSummary } from "@/contract/api/accounts";
import { formatCount } from "@/contract/counts";

import { TaskButton } from "../components/TaskButton";
import { type ExportViewModel, useExport } from "../viewModels/useExport";
import { useExportWorkspace } from "../viewModels/useExportWorkspace";

interface ExportCardsProps extends ExportViewModel {
	counts: JournalCounts;
	teamName: string;
}

function ExportCards({
	counts,
	teamName,
	isJournalFetched,
	fetching,
	backupTask,
	csvTask,
	stockTask,
	careExportTask,
}: ExportCardsProps) {
	const isOtherTaskRunning = (task: typeof backupTask) =>
		[backupTask, csvTask, stockTask, careExportTask].some((other) => other !== task && other.isRunning);
	const countPhrases = listCountPhrases(counts);
	if (!isJournalFetched && countPhrases.length === 0) {
		if (fetching.isRunning) return <LoadingState message={`Fetching “${teamName}”…`} />;
		return (
			<EmptyState
				icon="cloud-download-outline"
				title={`“${teamName}” isn’t on this phone`}
				message="It has to sync before it can be exported."
				action={{ label: "Try again", onPress: fetching.runAction }}
			/>
		);
	}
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
					{isJournalFetched ? `Everything in “${teamName}”` : `The part of “${teamName}” fetched so far`},
					ready to import into any Pucknote account. Whatever this phone lacks is downloaded first.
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
					disabled={isOtherTaskRunning(backupTask)}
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
					disabled={isOtherTaskRunning(csvTask) || counts.shots === 0}
				/>
			</Card>
			{counts.coffee_uses + counts.portion_batches > 0 && (
				<Card>
					<Eyebrow>CSV file</Eyebrow>
					<Text variant="title">Stock spreadsheet</Text>
					<Text tone="soft">One row for each time that you froze portions or used coffee elsewhere.</Text>
					<TaskButton
						task={stockTask}
						variant="secondary"
						label="Export stock"
						icon="grid-outline"
						disabled={isOtherTaskRunning(stockTask)}
					/>
				</Card>
			)}
			{counts.care_tasks > 0 && (
				<Card>
					<Eyebrow>CSV file</Eyebrow>
					<Text variant="title">Care spreadsheet</Text>
					<Text tone="soft">Your equipment’s tasks, and each time that one was done.</Text>
					<TaskButton
						task={careExportTask}
						variant="secondary"
						label="Export care"
						icon="grid-outline"
						disabled={isOtherTaskRunning(careExportTask)}
					/>
				</Card>
			)}
		</>
	);
}

function WorkspaceExport({ team }: { team: TeamSummary }) {
	const model = useExport(team);
	return (
		<>
			<QueryState query={model.countsQuery}>
				{(counts) => <ExportCards {...model} counts={counts} teamName={team.name} />}
			</QueryState>
			<ConfirmSheet {...model.gapSheetProps} confirmLabel="Export anyway" />
		</>
	);
}

export function ExportScreen({ route }: ScreenProps<"Export">) {
	const { workspaces, team, selectTeamId } = useExportWorkspace(route.params?.teamId);
	return (
		<StackScreen title="Export">
			{workspaces.length > 1 && (
				<View role="radiogroup" aria-label="Workspace to export">
					<WrapRow variant="chips">
						{workspaces.map(({ id, name }) => (
							<Chip
								key={id}
								variant="option"
								label={name}
								isSelected={id === team?.id}
								onPress={() => selectTeamId(id)}
							/>
						))}
					</WrapRow>
				</View>
			)}
			{team && <WorkspaceExport key={team.id} team={team} />}
		</StackScreen>
	);
}

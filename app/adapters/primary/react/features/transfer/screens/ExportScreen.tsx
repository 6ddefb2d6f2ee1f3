import { View } from "react-native";

import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Chip } from "@/app/adapters/primary/react/ui/Chip";
import { ConfirmSheet } from "@/app/adapters/primary/react/ui/ConfirmSheet";
import { EmptyState } from "@/app/adapters/primary/react/ui/EmptyState";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import { LoadingState } from "@/app/adapters/primary/react/ui/LoadingState";
import { OptionChips } from "@/app/adapters/primary/react/ui/OptionChips";
import { Pill } from "@/app/adapters/primary/react/ui/Pill";
import { QueryState } from "@/app/adapters/primary/react/ui/QueryState";
import { StackScreen } from "@/app/adapters/primary/react/ui/StackScreen";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { WrapRow } from "@/app/adapters/primary/react/ui/WrapRow";
import { listCountPhrases } from "@/app/core/transfer/counts";
import type { JournalCounts } from "@/app/core/transfer/snapshot.gateway";
import type { TeamSummary } from "@/contract/api/accounts";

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
	spreadsheetOptions,
	spreadsheet,
	selectSpreadsheet,
}: ExportCardsProps) {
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
					disabled={csvTask.isRunning}
				/>
			</Card>
			{spreadsheet && (
				<Card>
					<Eyebrow>CSV file</Eyebrow>
					<Text variant="title">Spreadsheet</Text>
					<View role="radiogroup" aria-label="Spreadsheet to export">
						<OptionChips
							options={spreadsheetOptions}
							selectedOption={spreadsheet}
							getLabel={({ label }) => label}
							onSelect={selectSpreadsheet}
						/>
					</View>
					<Text tone="soft">{spreadsheet.description}</Text>
					<TaskButton
						task={csvTask}
						variant="secondary"
						label="Export CSV"
						icon="grid-outline"
						disabled={backupTask.isRunning}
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

import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { Banner } from "@/app/adapters/primary/react/ui/Banner";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { EmptyState } from "@/app/adapters/primary/react/ui/EmptyState";
import { StackScreen } from "@/app/adapters/primary/react/ui/StackScreen";
import { formatAttachmentCounts, formatJournalCounts } from "@/app/core/transfer/counts";
import type { PastImport } from "@/app/core/transfer/importHistory";
import type { ImportResult } from "@/app/core/transfer/usecases/importBatch";
import { formatCount } from "@/contract/counts";

interface ImportedStepProps {
	result: ImportResult;
	onFixRows: () => void;
	onUndo: (pastImport: PastImport) => void;
	onReset: () => void;
}

export function ImportedStep({ result, onFixRows, onUndo, onReset }: ImportedStepProps) {
	const navigation = useStackNavigation();
	const { rejectedRows, damagedAttachments, pastImport } = result;
	const additions = formatJournalCounts(result.newCounts);
	return (
		<StackScreen
			title="Import"
			footer={<Button label="See your shots" onPress={() => navigation.popTo("Tabs", { screen: "Shots" })} />}
		>
			<EmptyState
				icon="checkmark"
				iconTone="balanced"
				title="Import finished"
				message={additions ? `Added ${additions}.` : "Everything was already in your journal."}
			>
				<Button variant="link" label="Import another file" onPress={onReset} />
				{pastImport && <Button variant="link" label="Undo this import" onPress={() => onUndo(pastImport)} />}
			</EmptyState>
			{damagedAttachments.length > 0 && (
				<Banner
					tone="danger"
					icon="image-outline"
					text={`The backup is partly damaged, so ${formatAttachmentCounts(damagedAttachments)} couldn’t be imported.`}
				/>
			)}
			{rejectedRows.length > 0 && (
				<Banner
					icon="information-circle-outline"
					text={`${formatCount(rejectedRows.length, "row")} left out.`}
					action={{ label: "Review", onPress: onFixRows }}
				/>
			)}
		</StackScreen>
	);
}

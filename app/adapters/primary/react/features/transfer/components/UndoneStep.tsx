import { Banner } from "@/app/adapters/primary/react/ui/Banner";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { EmptyState } from "@/app/adapters/primary/react/ui/EmptyState";
import { StackScreen } from "@/app/adapters/primary/react/ui/StackScreen";
import { formatJournalCounts } from "@/app/core/transfer/counts";
import type { UndoResult } from "@/app/core/transfer/usecases/undoImport";

export function UndoneStep({ result, onReset }: { result: UndoResult; onReset: () => void }) {
	const removed = formatJournalCounts(result.removedCounts);
	const kept = formatJournalCounts(result.keptCounts);
	return (
		<StackScreen title="Import" footer={<Button label="Done" onPress={onReset} />}>
			<EmptyState
				icon="arrow-undo-outline"
				title="Import undone"
				message={removed ? `Removed ${removed}.` : "There was nothing to remove."}
			/>
			{kept !== "" && (
				<Banner
					icon="information-circle-outline"
					text={`Kept what was edited, used or also imported on another phone: ${kept}.`}
				/>
			)}
		</StackScreen>
	);
}

import { Button } from "@/app/adapters/primary/react/ui/Button";
import { Sheet } from "@/app/adapters/primary/react/ui/Sheet";

import type { useUndoImport } from "../viewModels/useUndoImport";
import { TaskButton } from "./TaskButton";

export function UndoImportSheet({ pastImport, undoTask, closeSheet }: ReturnType<typeof useUndoImport>) {
	if (!pastImport) return null;
	return (
		<Sheet
			isOpen
			onClose={closeSheet}
			title="Undo this import?"
			message={`This removes what ${pastImport.title} added (${pastImport.summary}), on every phone. Anything edited or used since, or also imported on another phone, stays.`}
		>
			<TaskButton task={undoTask} variant="danger" label="Undo import" />
			{!undoTask.progress && <Button variant="secondary" label="Cancel" onPress={closeSheet} />}
		</Sheet>
	);
}

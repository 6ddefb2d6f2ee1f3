import { formatDayAndTime } from "@/app/adapters/primary/react/format/dates";
import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";
import type { PastImport } from "@/app/core/transfer/importHistory";

import { usePastImports } from "../viewModels/useUndoImport";

export function PastImportsSection({ onUndo }: { onUndo: (pastImport: PastImport) => void }) {
	const pastImports = usePastImports();
	const today = useToday();
	if (pastImports.length === 0) return null;
	return (
		<>
			<SectionHeading title="Imported on this phone" />
			<ListGroup>
				{pastImports.map((pastImport) => (
					<ListRow
						key={pastImport.id}
						title={pastImport.title}
						subtitle={`${formatDayAndTime(pastImport.importedAt, today)} · ${pastImport.summary}`}
						action={
							<Button
								variant="link"
								label="Undo"
								aria-label={`Undo the import of ${pastImport.title}`}
								onPress={() => onUndo(pastImport)}
							/>
						}
					/>
				))}
			</ListGroup>
		</>
	);
}

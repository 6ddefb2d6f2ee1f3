import type { IconName } from "@/app/adapters/primary/react/ui/Icon";
import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import { StackScreen } from "@/app/adapters/primary/react/ui/StackScreen";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { ImportFormat } from "@/app/core/transfer/import.model";
import type { PastImport } from "@/app/core/transfer/importHistory";
import { IMPORT_LIMITS } from "@/app/core/transfer/importLimits";
import { formatByteCount } from "@/contract/byteCounts";
import { formatCount } from "@/contract/counts";

import { FORMAT_NAMES } from "../transferText";
import type { CancellableTask } from "../viewModels/useCancellableTask";
import { PastImportsSection } from "./PastImportsSection";
import { TaskButton } from "./TaskButton";

const FORMAT_HINTS: { format: ImportFormat; icon: IconName; hint: string }[] = [
	{ format: "beanconqueror", icon: "cafe-outline", hint: "The zip or JSON backup from its Settings" },
	{ format: "visualizer", icon: "pulse-outline", hint: "CSV, JSON or .shot files, many at once" },
	{ format: "spreadsheet", icon: "grid-outline", hint: "Excel or CSV, with one shot in each row" },
	{ format: "backup", icon: "archive-outline", hint: "The zip file from Export, photos included" },
];

interface ChooseFileStepProps {
	pickTask: CancellableTask;
	onUndo: (pastImport: PastImport) => void;
}

export function ChooseFileStep({ pickTask, onUndo }: ChooseFileStepProps) {
	return (
		<StackScreen
			title="Import"
			footer={<TaskButton task={pickTask} label="Choose files" icon="folder-open-outline" />}
		>
			<Text variant="title">Bring your history</Text>
			<Text tone="soft">
				Files are read on this phone, and you see what will be added before anything changes.
			</Text>
			<ListGroup>
				{FORMAT_HINTS.map(({ format, icon, hint }) => (
					<ListRow key={format} icon={icon} title={FORMAT_NAMES[format]} subtitle={hint} />
				))}
			</ListGroup>
			<Text variant="caption" tone="faint">
				Up to {formatCount(IMPORT_LIMITS.rowCount, "row")} and {formatByteCount(IMPORT_LIMITS.textFileBytes)}{" "}
				for a spreadsheet or JSON file. A zip file can be up to {formatByteCount(IMPORT_LIMITS.zipBytes)} and
				unpack to {formatByteCount(IMPORT_LIMITS.totalTextBytes)}, not counting photos.
			</Text>
			<PastImportsSection onUndo={onUndo} />
		</StackScreen>
	);
}

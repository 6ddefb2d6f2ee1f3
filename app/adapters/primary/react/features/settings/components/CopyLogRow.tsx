import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";

import { useCopyLog } from "../viewModels/useCopyLog";

export function CopyLogRow() {
	const copyLog = useCopyLog();
	return (
		<ListRow
			icon="copy-outline"
			title="Copy error log"
			subtitle="For a bug report. It holds nothing from your journal"
			chevron="none"
			onPress={copyLog}
		/>
	);
}

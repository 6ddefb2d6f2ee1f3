import { Button } from "@/app/adapters/primary/react/ui/Button";
import { FormError } from "@/app/adapters/primary/react/ui/FormError";
import type { RejectedRow } from "@/app/core/transfer/import.model";

import { useShareRejectedRows } from "../viewModels/useShareRejectedRows";

export function SaveRejectedRowsButton({
	headers,
	rejectedRows,
}: {
	headers: string[];
	rejectedRows: RejectedRow[];
}) {
	const { runAction, isRunning, errorMessage } = useShareRejectedRows(headers, rejectedRows);
	return (
		<>
			<FormError message={errorMessage} />
			<Button
				variant="secondary"
				icon="share-outline"
				label="Save left-out rows as CSV"
				isBusy={isRunning}
				onPress={runAction}
			/>
		</>
	);
}

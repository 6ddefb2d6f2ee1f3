import { useConfirmation } from "@/app/adapters/primary/react/hooks/useConfirmation";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { ConfirmSheet } from "@/app/adapters/primary/react/ui/ConfirmSheet";

interface DeleteStockButtonProps {
	label: string;
	message: string;
	onDelete: () => Promise<void>;
}

export function DeleteStockButton({ label, message, onDelete }: DeleteStockButtonProps) {
	const { requestConfirmation, sheetProps } = useConfirmation<true>(onDelete);
	return (
		<>
			<Button variant="dangerLink" label={label} onPress={() => requestConfirmation(true)} />
			<ConfirmSheet
				isDestructive
				title={`${label}?`}
				message={message}
				confirmLabel="Delete"
				{...sheetProps}
			/>
		</>
	);
}

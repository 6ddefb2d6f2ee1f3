import { Button } from "./Button";
import { FormError } from "./FormError";
import { Sheet, type SheetProps } from "./Sheet";

type ConfirmSheetProps = SheetProps & {
	confirmLabel: string;
	onConfirm: () => void;
	cancelLabel?: string;
	isDestructive?: boolean;
	isBusy?: boolean;
	error?: string | null;
};

export function ConfirmSheet({
	confirmLabel,
	onConfirm,
	cancelLabel = "Cancel",
	isDestructive,
	isBusy,
	error,
	children,
	...sheetProps
}: ConfirmSheetProps) {
	return (
		<Sheet {...sheetProps}>
			{children}
			<FormError message={error} />
			<Button
				variant={isDestructive ? "danger" : "primary"}
				label={confirmLabel}
				isBusy={isBusy}
				onPress={onConfirm}
			/>
			<Button variant="secondary" label={cancelLabel} onPress={sheetProps.onClose} />
		</Sheet>
	);
}

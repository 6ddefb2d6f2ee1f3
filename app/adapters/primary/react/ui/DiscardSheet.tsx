import { ConfirmSheet } from "./ConfirmSheet";

type DiscardSheetProps = {
	isOpen: boolean;
	onClose: () => void;
	onConfirm: () => void;
	title?: string;
	message?: string;
	cancelLabel?: string;
};

export function DiscardSheet({
	title = "Discard changes?",
	message = "What you entered here hasn’t been saved.",
	...props
}: DiscardSheetProps) {
	return (
		<ConfirmSheet
			isDestructive
			title={title}
			message={message}
			confirmLabel="Discard"
			cancelLabel="Keep editing"
			{...props}
		/>
	);
}

import { Modal } from "react-native";

import { Banner } from "@/app/adapters/primary/react/ui/Banner";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { FormError } from "@/app/adapters/primary/react/ui/FormError";
import { FormScreen } from "@/app/adapters/primary/react/ui/FormScreen";
import { IconButton } from "@/app/adapters/primary/react/ui/IconButton";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { TextField } from "@/app/adapters/primary/react/ui/TextField";
import type { LogField } from "@/app/core/transfer/log/logColumns";

import { type FixableRow, type PreviewProps, useRowFix } from "../viewModels/useRowFix";

const DECIMAL_FIELDS: LogField[] = ["dose", "yield", "time", "temperature", "tds"];

type RowFixModalProps = PreviewProps & { fixableRow: FixableRow; onClose: () => void };

/** A modal, so that the preview below keeps its scroll position. */
export function RowFixModal({ fixableRow, onClose, ...previewProps }: RowFixModalProps) {
	const model = useRowFix(fixableRow, previewProps);
	const { label } = fixableRow.row;

	function leaveRowOut() {
		model.discardFix();
		onClose();
	}

	const footer = (
		<>
			{model.isValid && <Banner tone="success" icon="checkmark-circle" text="This row is ready to import." />}
			{model.isSkipped ? (
				<Button label="Import it as a shot" onPress={model.includeRow} />
			) : (
				<Button label="Done" variant={model.isValid ? "primary" : "secondary"} onPress={onClose} />
			)}
		</>
	);

	return (
		<Modal
			aria-label={label}
			animationType="slide"
			statusBarTranslucent
			navigationBarTranslucent
			onRequestClose={onClose}
		>
			<FormScreen
				title={label}
				subtitle={null}
				leading="none"
				trailing={<IconButton icon="close" label="Close" onPress={onClose} />}
				footer={footer}
			>
				<Text tone="soft">What you change here is imported. Your file stays as it is.</Text>
				<FormError message={model.rowError} />
				{model.inputs.map(({ field, ...inputProps }) => (
					<TextField
						key={field}
						autoCorrect={false}
						keyboardType={DECIMAL_FIELDS.includes(field) ? "decimal-pad" : "default"}
						multiline={field === "notes"}
						{...inputProps}
					/>
				))}
				{model.hasFix && <Button variant="link" label="Leave this row out" onPress={leaveRowOut} />}
			</FormScreen>
		</Modal>
	);
}

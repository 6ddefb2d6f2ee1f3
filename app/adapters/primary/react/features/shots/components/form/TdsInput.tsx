import { FormTextField } from "@/app/adapters/primary/react/ui/FormTextField";

import type { ShotEditor } from "../../viewModels/useShotEditor";
import { useTdsInput } from "../../viewModels/useTdsInput";

export function TdsInput({ editor }: { editor: ShotEditor }) {
	const { isVisible, hint } = useTdsInput(editor);
	if (!isVisible) return null;
	return (
		<FormTextField
			control={editor.form.control}
			name="tds_percent"
			label="TDS"
			placeholder="Optional"
			unit="%"
			inputMode="decimal"
			hint={hint}
		/>
	);
}

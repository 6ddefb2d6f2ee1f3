import { useWatch } from "react-hook-form";

import { DeletedRecordBanner } from "@/app/adapters/primary/react/features/records/components/DeletedRecordBanner";
import type { Action } from "@/app/adapters/primary/react/ui/Button";
import { ButtonPair } from "@/app/adapters/primary/react/ui/ButtonPair";
import { FormError } from "@/app/adapters/primary/react/ui/FormError";

import { useEditedShot } from "../../viewModels/useEditedShot";
import type { ShotFormState } from "../../viewModels/useShotForm";

export function ShotFormFooter({ form, secondaryAction }: { form: ShotFormState; secondaryAction: Action }) {
	const isDeleted = useEditedShot(form.editor) === null;
	// Saving or leaving the form before a picked photo has been compressed would lose it.
	const isPickingPhoto = useWatch({ control: form.editor.form.control, name: "isPickingPhoto" });
	const isBusy = form.isSaving || isPickingPhoto;
	return (
		<>
			{isDeleted && <DeletedRecordBanner noun="shot" />}
			<FormError message={form.saveErrorMessage} />
			<ButtonPair
				secondary={{ ...secondaryAction, disabled: isBusy }}
				primary={{ label: "Save shot", isBusy, onPress: form.submitForm }}
			/>
		</>
	);
}

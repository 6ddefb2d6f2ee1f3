import { useState } from "react";
import { useWatch } from "react-hook-form";

import type { StackRoutes } from "@/app/adapters/primary/react/navigation/routes";
import { Banner } from "@/app/adapters/primary/react/ui/Banner";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { DiscardSheet } from "@/app/adapters/primary/react/ui/DiscardSheet";
import { FormError } from "@/app/adapters/primary/react/ui/FormError";
import { FormScreen } from "@/app/adapters/primary/react/ui/FormScreen";
import type { OpenedShotForm } from "@/app/core/shots/usecases/openShotForm";

import { useShotForm } from "../../viewModels/useShotForm";
import { ShotFormFields } from "./ShotFormFields";

interface ShotFormProps extends OpenedShotForm {
	title: string;
	params: StackRoutes["ShotForm"];
	/** Opens the form again, after its restored draft has been discarded. */
	onReopen: () => void;
}

export function ShotForm({ title, draft, isRestored, params, onReopen }: ShotFormProps) {
	const { editor, ...form } = useShotForm(draft, params);
	// Saving before a picked photo has been compressed would lose it.
	const isPickingPhoto = useWatch({ control: editor.form.control, name: "isPickingPhoto" });
	const [isConfirmingRestart, setIsConfirmingRestart] = useState(false);

	async function restartForm() {
		setIsConfirmingRestart(false);
		await form.discardDraft();
		onReopen();
	}

	const footer = (
		<>
			<FormError message={form.saveErrorMessage} />
			<Button label="Save shot" isBusy={form.isSaving || isPickingPhoto} onPress={form.submitForm} />
		</>
	);

	return (
		<FormScreen title={title} leading="close" footer={footer} submitCount={form.submitCount}>
			{isRestored && (
				<Banner
					icon="time-outline"
					text={draft.isNewShot ? "Your unfinished shot is back." : "Your unsaved changes are back."}
					action={{ label: "Start over", onPress: () => setIsConfirmingRestart(true) }}
				/>
			)}
			<ShotFormFields editor={editor} />
			<DiscardSheet {...form.discardSheetProps} />
			<DiscardSheet
				title="Start over?"
				isOpen={isConfirmingRestart}
				onClose={() => setIsConfirmingRestart(false)}
				onConfirm={restartForm}
			/>
		</FormScreen>
	);
}

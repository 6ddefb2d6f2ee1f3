import { useCallback, useState } from "react";
import { useWatch } from "react-hook-form";

import { DeletedRecordBanner } from "@/app/adapters/primary/react/features/records/components/DeletedRecordBanner";
import type { StackRoutes } from "@/app/adapters/primary/react/navigation/routes";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { DiscardSheet } from "@/app/adapters/primary/react/ui/DiscardSheet";
import { FormError } from "@/app/adapters/primary/react/ui/FormError";
import { FormScreen } from "@/app/adapters/primary/react/ui/FormScreen";
import type { OpenedShotForm } from "@/app/core/shots/usecases/openShotForm";

import { useEditedShot } from "../../viewModels/useEditedShot";
import { useShotForm } from "../../viewModels/useShotForm";
import { RestoredDraftBanner } from "./RestoredDraftBanner";
import { ShotFormFields } from "./ShotFormFields";

interface ShotFormProps extends OpenedShotForm {
	title: string;
	params: StackRoutes["ShotForm"];
	/** Opens the form again, after its restored draft has been discarded. */
	onReopen: () => void;
}

export function ShotForm({ title, draft, isRestored, params, onReopen }: ShotFormProps) {
	const { editor, ...form } = useShotForm(draft, params);
	const isDeleted = useEditedShot(editor) === null;
	// Saving before a picked photo has been compressed would lose it.
	const isPickingPhoto = useWatch({ control: editor.form.control, name: "isPickingPhoto" });
	const [scrollOffset, setScrollOffset] = useState<number>();
	const scrollToOffsetOnce = useCallback(
		(offset: number) => setScrollOffset((current) => current ?? offset),
		[],
	);

	async function restartForm() {
		await form.discardDraft();
		onReopen();
	}

	const footer = (
		<>
			{isDeleted && <DeletedRecordBanner noun="shot" />}
			<FormError message={form.saveErrorMessage} />
			<Button label="Save shot" isBusy={form.isSaving || isPickingPhoto} onPress={form.submitForm} />
		</>
	);

	return (
		<FormScreen
			title={title}
			leading="close"
			footer={footer}
			submitCount={form.submitCount}
			scrollOffset={scrollOffset}
		>
			{isRestored && <RestoredDraftBanner draft={draft} onRestart={restartForm} />}
			<ShotFormFields
				editor={editor}
				onTasteLayout={params.initialSection === "taste" ? scrollToOffsetOnce : undefined}
			/>
			<DiscardSheet {...form.discardSheetProps} />
		</FormScreen>
	);
}

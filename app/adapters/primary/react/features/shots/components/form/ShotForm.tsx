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
import type { ReopenForm } from "../../viewModels/useOpenedShotForm";
import { useShotForm } from "../../viewModels/useShotForm";
import { FormDraftBanner } from "./FormDraftBanner";
import { ShotFormFields } from "./ShotFormFields";

interface ShotFormProps extends OpenedShotForm {
	title: string;
	params: StackRoutes["ShotForm"];
	onReopen: ReopenForm;
}

export function ShotForm({ title, draft, isRestored, offeredDraft, params, onReopen }: ShotFormProps) {
	const { editor, ...form } = useShotForm(draft, params);
	const isDeleted = useEditedShot(editor) === null;
	// Saving before a picked photo has been compressed would lose it.
	const isPickingPhoto = useWatch({ control: editor.form.control, name: "isPickingPhoto" });
	const [scrollOffset, setScrollOffset] = useState<number>();
	const scrollToOffsetOnce = useCallback(
		(offset: number) => setScrollOffset((current) => current ?? offset),
		[],
	);

	const replaceForm: ReopenForm = async (changes) => {
		await form.discardDraft();
		onReopen(changes);
	};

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
			{isRestored && (
				<FormDraftBanner
					draft={draft}
					actionLabel="Start over"
					confirmationTitle="Start over?"
					onConfirm={() => replaceForm({ ignoresDrafts: true })}
				/>
			)}
			{offeredDraft && (
				<FormDraftBanner
					draft={offeredDraft}
					actionLabel="Resume"
					confirmationTitle={form.isDirty ? "Discard this shot?" : null}
					onConfirm={() => replaceForm({ draftShotId: offeredDraft.shotId })}
				/>
			)}
			<ShotFormFields
				editor={editor}
				onTasteLayout={params.initialSection === "taste" ? scrollToOffsetOnce : undefined}
			/>
			<DiscardSheet {...form.discardSheetProps} />
		</FormScreen>
	);
}

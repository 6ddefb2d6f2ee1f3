import { memo } from "react";

import type { StackRoutes } from "@/app/adapters/primary/react/navigation/routes";
import { DiscardSheet } from "@/app/adapters/primary/react/ui/DiscardSheet";
import { FormScreen } from "@/app/adapters/primary/react/ui/FormScreen";
import type { OpenedShotForm } from "@/app/core/shots/usecases/openShotForm";

import { useCreatedRecords } from "../../viewModels/useCreatedRecords";
import type { ReopenForm } from "../../viewModels/useOpenedShotForm";
import { type ShotEditor, useShotEditor } from "../../viewModels/useShotEditor";
import type { ShotEntry } from "../../viewModels/useShotEntry";
import { useShotForm } from "../../viewModels/useShotForm";
import { FormDraftBanner } from "./FormDraftBanner";
import { ShotFormFields } from "./ShotFormFields";
import { ShotFormFooter } from "./ShotFormFooter";

export interface ShotFormProps extends Omit<OpenedShotForm, "draft"> {
	entry: ShotEntry;
	title: string;
	params: StackRoutes["ShotForm"];
	onReopen: ReopenForm;
}

/** react-hook-form renders its caller again after mounting, which the memoized content skips. */
export function ShotForm(props: ShotFormProps) {
	const editor = useShotEditor(props.entry.draft);
	return <ShotFormContent {...props} editor={editor} submitCount={editor.form.formState.submitCount} />;
}

const ShotFormContent = memo(function ShotFormContent({
	editor,
	submitCount,
	entry,
	title,
	isRestored,
	offeredDraft,
	params,
	onReopen,
}: ShotFormProps & { editor: ShotEditor; submitCount: number }) {
	const { draft } = entry;
	const form = useShotForm(editor);
	useCreatedRecords(editor, params);

	const replaceForm: ReopenForm = async (changes) => {
		await form.discardDraft();
		onReopen(changes);
	};

	async function startTimer() {
		await editor.waitForSelections();
		entry.startTimer(editor.getDraft());
	}

	const footer = (
		<ShotFormFooter
			form={form}
			secondaryAction={{ label: "Start timer", icon: "timer-outline", onPress: startTimer }}
		/>
	);

	return (
		<FormScreen title={title} leading="close" footer={footer} submitCount={submitCount}>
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
			<ShotFormFields editor={editor} params={params} />
			<DiscardSheet {...form.discardSheetProps} />
		</FormScreen>
	);
});

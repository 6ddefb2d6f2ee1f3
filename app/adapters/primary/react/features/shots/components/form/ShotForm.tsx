import type { StackRoutes } from "@/app/adapters/primary/react/navigation/routes";
import { DiscardSheet } from "@/app/adapters/primary/react/ui/DiscardSheet";
import { FormScreen } from "@/app/adapters/primary/react/ui/FormScreen";
import type { OpenedShotForm } from "@/app/core/shots/usecases/openShotForm";

import { useCreatedRecords } from "../../viewModels/useCreatedRecords";
import type { ReopenForm } from "../../viewModels/useOpenedShotForm";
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

export function ShotForm({ entry, title, isRestored, offeredDraft, params, onReopen }: ShotFormProps) {
	const { draft } = entry;
	const form = useShotForm(draft);
	const { editor } = form;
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
		<FormScreen title={title} leading="close" footer={footer} submitCount={form.submitCount}>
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
}

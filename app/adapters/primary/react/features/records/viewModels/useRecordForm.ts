import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { type DefaultValues, type FieldValues, useForm } from "react-hook-form";
import type { z } from "zod";

import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { useDiscardGuard } from "@/app/adapters/primary/react/ui/useDiscardGuard";
import { createId } from "@/app/core/device/usecases/createId";
import type { AppThunk } from "@/app/store/types";

interface RecordFormOptions<Item, Values extends FieldValues, Output> {
	/** Null for a new record. */
	record: Item | null;
	schema: z.ZodType<Output, Values>;
	defaultValues: DefaultValues<Values>;
	saveRecord: (recordId: string, originalRecord: Item | null, output: Output) => AppThunk<Promise<void>>;
	onSaved: (recordId: string) => void;
}

export interface FormSubmission {
	submitForm: () => void;
	submitCount: number;
	isSaving: boolean;
	errorMessage: string | undefined;
	guard: ReturnType<typeof useDiscardGuard>;
}

/** Validation, saving and the discard guard of a form that creates or edits one record. */
export function useRecordForm<Item extends { id: string }, Values extends FieldValues, Output>({
	record,
	schema,
	defaultValues,
	saveRecord,
	onSaved,
}: RecordFormOptions<Item, Values, Output>) {
	const dispatch = useAppDispatch();
	const navigation = useStackNavigation();
	const [originalRecord] = useState(record);
	// Fixed for the life of the form, so a repeated save writes the same record.
	const [recordId] = useState(() => record?.id ?? dispatch(createId()));
	const form = useForm<Values, unknown, Output>({ defaultValues, resolver: zodResolver(schema) });
	const guard = useDiscardGuard(form.formState.isDirty);

	const saveAction = useAsyncAction(async (output: Output) => {
		await dispatch(saveRecord(recordId, originalRecord, output));
		guard.allowLeave();
		onSaved(recordId);
	}, "This couldn’t be saved. What you entered is still here, so try again.");

	/** Leaves without asking about unsaved changes. */
	function closeForm() {
		guard.allowLeave();
		navigation.goBack();
	}

	const submission: FormSubmission = {
		submitForm: form.handleSubmit((output) => saveAction.runAction(output)),
		submitCount: form.formState.submitCount,
		isSaving: saveAction.isRunning,
		errorMessage: saveAction.errorMessage,
		guard,
	};
	return { form, submission, closeForm };
}

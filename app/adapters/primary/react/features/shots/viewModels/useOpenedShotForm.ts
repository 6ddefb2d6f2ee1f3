import { useEffect, useState } from "react";

import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import type { FormSuggestionParams } from "@/app/core/dialIn/formSuggestionRequest";
import {
	type OpenedShotForm,
	openShotForm,
	type ShotFormRequest,
} from "@/app/core/shots/usecases/openShotForm";
import { preloadFormQueries } from "@/app/core/shots/usecases/preloadFormQueries";

/** Loads the form's starting state once. It is not a cached query, because a refresh would reset the form. */
export function useOpenedShotForm(initialRequest: ShotFormRequest & FormSuggestionParams) {
	const dispatch = useAppDispatch();
	const [request, setRequest] = useState(initialRequest);
	const [result, setResult] = useState<{ data?: OpenedShotForm | null; error?: unknown }>({});

	useEffect(() => {
		async function loadForm() {
			const openedForm = await dispatch(openShotForm(request));
			if (openedForm) await dispatch(preloadFormQueries(openedForm.draft, request));
			return openedForm;
		}
		loadForm().then(
			(data) => setResult({ data }),
			(error: unknown) => setResult({ error }),
		);
	}, [dispatch, request]);

	function reopenForm(changes: Pick<ShotFormRequest, "draftShotId" | "ignoresDrafts">) {
		setResult({});
		setRequest({ ...request, ...changes });
	}

	return { ...result, reopenForm, refetch: () => reopenForm({}) };
}

export type ReopenForm = ReturnType<typeof useOpenedShotForm>["reopenForm"];

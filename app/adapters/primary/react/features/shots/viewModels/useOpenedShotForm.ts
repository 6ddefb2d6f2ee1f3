import { useEffect, useState } from "react";

import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import {
	type OpenedShotForm,
	openShotForm,
	type ShotFormRequest,
} from "@/app/core/shots/usecases/openShotForm";

/** Loads the form's starting state once. It is not a cached query, because a refresh would reset the form. */
export function useOpenedShotForm(initialRequest: ShotFormRequest) {
	const dispatch = useAppDispatch();
	const [request, setRequest] = useState(initialRequest);
	const [result, setResult] = useState<{ data?: OpenedShotForm | null; error?: unknown }>({});

	useEffect(() => {
		dispatch(openShotForm(request)).then(
			(data) => setResult({ data }),
			(error: unknown) => setResult({ error }),
		);
	}, [dispatch, request]);

	function refetch() {
		setResult({});
		setRequest({ ...request });
	}

	return { ...result, refetch };
}

import { nanoid } from "@reduxjs/toolkit";
import { useState } from "react";

import type { StackRoutes } from "@/app/adapters/primary/react/navigation/routes";
import { shotFormQueries } from "@/app/core/shots/shotForm.queries";
import type { ShotFormRequest } from "@/app/core/shots/usecases/openShotForm";

/** Loads the form's starting state once, and ignores later `params`. */
export function useOpenedShotForm(params: StackRoutes["ShotForm"]) {
	const [request, setRequest] = useState(() => ({ requestId: nanoid(), ...params }));
	const { currentData: data, error } = shotFormQueries.useOpenShotFormQuery(request);

	function reopenForm(changes: Pick<ShotFormRequest, "draftShotId" | "ignoresDrafts">) {
		setRequest({ ...request, ...changes, requestId: nanoid() });
	}

	return { data, error, reopenForm, refetch: () => reopenForm({}) };
}

export type ReopenForm = ReturnType<typeof useOpenedShotForm>["reopenForm"];

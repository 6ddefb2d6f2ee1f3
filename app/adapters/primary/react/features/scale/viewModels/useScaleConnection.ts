import { useEffect, useMemo, useSyncExternalStore } from "react";

import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { pairedScaleQueries } from "@/app/core/scale/pairedScale.queries";
import type { ScaleConnection } from "@/app/core/scale/ScaleConnection";
import { createScaleConnection } from "@/app/core/scale/usecases/createScaleConnection";

/** Keeps the paired scale connected while `isEnabled`. Returns null if there is none. Samples cause no render. */
export function useScaleConnection(isEnabled = true): ScaleConnection | null {
	const dispatch = useAppDispatch();
	const { scale } = pairedScaleQueries.useReadPairedScaleQuery(undefined, {
		selectFromResult: ({ data }) => ({ scale: data ?? null }),
	});
	const connection = useMemo(() => scale && dispatch(createScaleConnection(scale)), [dispatch, scale]);

	useEffect(() => {
		if (!connection || !isEnabled) return;
		connection.open();
		return () => connection.close();
	}, [connection, isEnabled]);

	return connection;
}

/** Renders on every sample. */
export function useScaleState(connection: ScaleConnection) {
	return useSyncExternalStore(connection.subscribe, connection.getState);
}

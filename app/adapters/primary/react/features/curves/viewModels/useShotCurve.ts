import { skipToken } from "@reduxjs/toolkit/query";

import { useOpenAttachment } from "@/app/adapters/primary/react/features/photos/viewModels/useOpenAttachment";
import { curveQueries } from "@/app/core/curves/curves.queries";
import type { Shot } from "@/app/core/shots/shots.gateway";

/** Downloads the curve if needed. `curve` is null until it is read, and for a shot without one. */
export function useShotCurve(shot: Shot | null | undefined) {
	const download = useOpenAttachment(shot?.curve ?? null);
	const { currentData, isError } = curveQueries.useReadCurveFileQuery(shot?.curve?.fileName ?? skipToken);
	return { ...download, curve: currentData ?? null, isUnreadable: isError || currentData === null };
}

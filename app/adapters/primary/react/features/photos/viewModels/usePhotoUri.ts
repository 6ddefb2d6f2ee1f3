import { useEffect, useState } from "react";

import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { resolvePhotoUri } from "@/app/core/photos/usecases/resolvePhotoUri";

/** Returns null until `fileName` is resolved, so a recycled row never shows its previous photo. */
export function usePhotoUri(fileName: string | null): string | null {
	const dispatch = useAppDispatch();
	const [resolved, setResolved] = useState<{ fileName: string; uri: string | null }>();

	useEffect(() => {
		if (fileName === null) return;
		let isCurrent = true;
		void dispatch(resolvePhotoUri(fileName))
			// An unreadable file is shown like a missing one.
			.catch(() => null)
			.then((uri) => {
				if (isCurrent) setResolved({ fileName, uri });
			});
		return () => {
			isCurrent = false;
		};
	}, [dispatch, fileName]);

	return resolved?.fileName === fileName ? resolved.uri : null;
}

import { startTransition, useEffect, useState } from "react";

/**
 * Becomes true in the frame after `isRendered` first does, and again after each change of `contentKey`.
 * Off-screen content can wait for it.
 */
export function useIsPainted(isRendered: boolean, contentKey = ""): boolean {
	const [paintedKey, setPaintedKey] = useState<string | null>(null);

	useEffect(() => {
		if (!isRendered) return;
		const frameRequest = requestAnimationFrame(() => startTransition(() => setPaintedKey(contentKey)));
		return () => cancelAnimationFrame(frameRequest);
	}, [isRendered, contentKey]);

	return paintedKey === contentKey;
}

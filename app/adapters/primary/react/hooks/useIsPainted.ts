import { startTransition, useEffect, useState } from "react";

/** Becomes true in the frame after `isRendered` first does. Off-screen content can wait for it. */
export function useIsPainted(isRendered: boolean): boolean {
	const [isPainted, setIsPainted] = useState(false);

	useEffect(() => {
		if (!isRendered) return;
		const frameRequest = requestAnimationFrame(() => startTransition(() => setIsPainted(true)));
		return () => cancelAnimationFrame(frameRequest);
	}, [isRendered]);

	return isPainted;
}

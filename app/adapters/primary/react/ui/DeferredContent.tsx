import { type ReactNode, useDeferredValue } from "react";

/** Mounts `children` in a background render, so that they do not delay the content above them. */
export function DeferredContent({ children }: { children: ReactNode }) {
	const isMounted = useDeferredValue(true, false);
	return isMounted ? children : null;
}

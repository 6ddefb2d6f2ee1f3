import { type ReactNode, useDeferredValue } from "react";

/** False in a component's first render, and true from the render that mounts its `DeferredContent`. */
export function useIsDeferredContentMounted(): boolean {
	return useDeferredValue(true, false);
}

/** Mounts `children` in a background render, so that they do not delay the content above them. */
export function DeferredContent({ children }: { children: ReactNode }) {
	return useIsDeferredContentMounted() ? children : null;
}

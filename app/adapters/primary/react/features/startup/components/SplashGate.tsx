import type { ReactNode } from "react";

import { useSplashScreen } from "../viewModels/useSplashScreen";

/** Renders nothing behind the splash screen, because a render would hold up the first screen's database calls. */
export function SplashGate({ children }: { children: ReactNode }) {
	return useSplashScreen().isReady ? children : null;
}

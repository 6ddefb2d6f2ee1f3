import type { ReactElement } from "react";

import { ErrorBoundary } from "@/app/adapters/primary/react/ui/ErrorBoundary";

interface ScreenLayoutProps {
	children: ReactElement;
	navigation: { canGoBack(): boolean; goBack(): void };
}

/** A navigator's `screenLayout`, which confines a crash to the screen that caused it. */
export function renderScreenBoundary({ children, navigation }: ScreenLayoutProps) {
	return (
		<ErrorBoundary onGoBack={navigation.canGoBack() ? navigation.goBack : undefined}>
			{children}
		</ErrorBoundary>
	);
}

import type { ReactElement } from "react";

import { type ScreenName, useCrashLog } from "@/app/adapters/primary/react/hooks/useCrashLog";
import { ErrorBoundary } from "@/app/adapters/primary/react/ui/ErrorBoundary";

interface ScreenLayoutProps {
	children: ReactElement;
	route: { name: ScreenName };
	navigation: { canGoBack(): boolean; goBack(): void };
}

function ScreenBoundary({ children, route, navigation }: ScreenLayoutProps) {
	const logCrash = useCrashLog(route.name);
	return (
		<ErrorBoundary onError={logCrash} onGoBack={navigation.canGoBack() ? navigation.goBack : undefined}>
			{children}
		</ErrorBoundary>
	);
}

/** A navigator's `screenLayout`, which confines a crash to the screen that caused it and logs it. */
export function renderScreenBoundary(props: ScreenLayoutProps) {
	return <ScreenBoundary {...props} />;
}

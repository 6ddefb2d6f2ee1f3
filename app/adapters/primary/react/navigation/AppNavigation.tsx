import { NavigationContainer } from "@react-navigation/native";

import { StartFailedScreen } from "@/app/adapters/primary/react/features/startup/screens/StartFailedScreen";
import { useStartup } from "@/app/adapters/primary/react/features/startup/viewModels/useStartup";
import { WorkspaceNameProvider } from "@/app/adapters/primary/react/features/team/components/WorkspaceNameProvider";
import { useCrashLog } from "@/app/adapters/primary/react/hooks/useCrashLog";
import { navigationTheme } from "@/app/adapters/primary/react/theme/navigationTheme";
import { ErrorBoundary } from "@/app/adapters/primary/react/ui/ErrorBoundary";
import { SheetProvider } from "@/app/adapters/primary/react/ui/SheetProvider";

import { DeletedAccountNavigator } from "./DeletedAccountNavigator";
import { SignedInNavigator } from "./SignedInNavigator";
import { SignedOutNavigator } from "./SignedOutNavigator";

export function AppNavigation() {
	const { failureMessage, journalKey, isAccountDeleted, retryStart } = useStartup();
	const logCrash = useCrashLog("Root");
	if (failureMessage !== null) return <StartFailedScreen message={failureMessage} onRetry={retryStart} />;

	const SessionNavigator = isAccountDeleted ? DeletedAccountNavigator : SignedInNavigator;
	return (
		// Sheets render outside every screen's own boundary.
		<ErrorBoundary onError={logCrash}>
			{/* The key unmounts every screen of the previous account or workspace. */}
			<NavigationContainer key={`${journalKey}/${isAccountDeleted}`} theme={navigationTheme}>
				<WorkspaceNameProvider>
					<SheetProvider>{journalKey === null ? <SignedOutNavigator /> : <SessionNavigator />}</SheetProvider>
				</WorkspaceNameProvider>
			</NavigationContainer>
		</ErrorBoundary>
	);
}

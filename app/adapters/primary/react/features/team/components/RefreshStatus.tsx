import { ExpiredSessionBanner } from "@/app/adapters/primary/react/features/account/components/ExpiredSessionBanner";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { Banner } from "@/app/adapters/primary/react/ui/Banner";
import { FormError } from "@/app/adapters/primary/react/ui/FormError";

import type { TeamRefresh } from "../viewModels/useTeamRefresh";

/** Says why a screen's cached data may be stale and its actions unavailable. */
export function RefreshStatus({ refresh, offlineMessage }: { refresh: TeamRefresh; offlineMessage: string }) {
	const navigation = useStackNavigation();
	if (!refresh.isOnline) return <Banner icon="cloud-offline-outline" text={offlineMessage} />;
	if (refresh.isSessionExpired)
		return <ExpiredSessionBanner onSignIn={() => navigation.navigate("SignIn")} />;
	return (
		<FormError message={refresh.errorMessage} action={{ label: "Retry", onPress: refresh.retryRefresh }} />
	);
}

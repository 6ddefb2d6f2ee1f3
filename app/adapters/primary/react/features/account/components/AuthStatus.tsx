import { Banner } from "@/app/adapters/primary/react/ui/Banner";
import { FormError } from "@/app/adapters/primary/react/ui/FormError";

type AuthStatusProps = { isOnline: boolean; errorMessage?: string; canRetry: boolean; onRetry: () => void };

export function AuthStatus({ isOnline, errorMessage, canRetry, onRetry }: AuthStatusProps) {
	if (!isOnline) return <Banner icon="cloud-offline-outline" text="Connect to sign in" />;
	return (
		<FormError message={errorMessage} action={canRetry ? { label: "Retry", onPress: onRetry } : undefined} />
	);
}

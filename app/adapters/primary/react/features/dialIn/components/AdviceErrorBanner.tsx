import { Banner } from "@/app/adapters/primary/react/ui/Banner";

export function AdviceErrorBanner({ onRetry }: { onRetry: () => void }) {
	return (
		<Banner
			icon="alert-circle-outline"
			text="The advice couldn’t be loaded."
			action={{ label: "Retry", onPress: onRetry }}
		/>
	);
}

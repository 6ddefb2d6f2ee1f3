import { Banner } from "@/app/adapters/primary/react/ui/Banner";

export function ExpiredSessionBanner({ onSignIn }: { onSignIn: () => void }) {
	return (
		<Banner
			icon="lock-closed-outline"
			text="Your sign-in has expired"
			action={{ label: "Sign in", onPress: onSignIn }}
		/>
	);
}

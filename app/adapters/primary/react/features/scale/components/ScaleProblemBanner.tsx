import { useOpenAppSettings } from "@/app/adapters/primary/react/hooks/useOpenAppSettings";
import { Banner } from "@/app/adapters/primary/react/ui/Banner";
import { useAnnouncement } from "@/app/adapters/primary/react/ui/useAnnouncement";
import type { ScaleStatus } from "@/app/core/scale/ScaleConnection";

const PROBLEM_TEXTS: Partial<Record<ScaleStatus, string>> = {
	off: "Bluetooth is off. Turn it on in your phone’s settings to use your scale.",
	denied: "Pucknote isn’t allowed to use Bluetooth, so it can’t find your scale.",
	unsupported: "This phone can’t connect to a scale. The timer works without one.",
	wrongUnit: "Your scale shows ounces. Switch it to grams.",
};

/** Renders nothing for a `status` that needs no action from the user. */
export function ScaleProblemBanner({ status }: { status: ScaleStatus }) {
	const openAppSettings = useOpenAppSettings();
	const text = PROBLEM_TEXTS[status];
	useAnnouncement(text);
	if (!text) return null;
	const action = status === "denied" ? { label: "Open settings", onPress: openAppSettings } : undefined;
	return <Banner icon="bluetooth" text={text} action={action} />;
}

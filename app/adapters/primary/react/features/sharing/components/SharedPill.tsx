import { Pill } from "@/app/adapters/primary/react/ui/Pill";

import { useIsShared } from "../viewModels/useIsShared";

export function SharedPill({ shotId }: { shotId: string }) {
	return useIsShared(shotId) ? <Pill label="Shared" icon="link-outline" tone="crema" /> : null;
}

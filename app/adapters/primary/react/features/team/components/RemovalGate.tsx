import type { ReactNode } from "react";

import { RemovalScreen } from "../screens/RemovalScreen";
import { usePendingRemoval } from "../viewModels/usePendingRemoval";

/** Replaces the tabs with a removal notice. A form above the tabs stays open, so its shot can still be saved. */
export function RemovalGate({ children }: { children: ReactNode }) {
	const team = usePendingRemoval();
	return team ? <RemovalScreen key={team.id} team={team} /> : children;
}

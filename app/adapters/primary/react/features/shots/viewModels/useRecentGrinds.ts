import { useWatch } from "react-hook-form";

import { shotQueries } from "@/app/core/shots/shots.queries";

import type { ShotEditor } from "./useShotEditor";

/** The settings last used with the form's setup, since a setting means nothing on another grinder. */
export function useRecentGrinds({ form }: ShotEditor): string[] {
	const setupId = useWatch({ control: form.control, name: "setup_id" });
	return shotQueries.useListRecentGrindsQuery({ setupId: setupId ?? undefined }).data ?? [];
}

import type { Equipment } from "@/app/core/equipment/equipment.gateway";
import type { JournalScope } from "@/app/core/journal/journal.model";
import type { Gateways } from "@/app/store/gateways";

import type { Dial } from "./dial.model";
import { inferDial } from "./inferDial";

const DIAL_SAMPLE_SIZE = 100;

/** The settings of the grinder's latest shots, newest first. */
export function readUsedSettings(
	{ grinders }: Gateways,
	scope: JournalScope,
	grinderId: string | null,
): Promise<string[]> {
	return grinders.listUsedSettings(scope, grinderId, DIAL_SAMPLE_SIZE);
}

/** The shots that name no grinder share one dial, which a null `grinder` selects. */
export async function readDial(
	gateways: Gateways,
	scope: JournalScope,
	grinder: Equipment | null,
): Promise<Dial> {
	return inferDial(await readUsedSettings(gateways, scope, grinder?.id ?? null), grinder ?? {});
}

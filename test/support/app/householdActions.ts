import type { ShotFields } from "@/contract/shot";

import { addShot } from "./journalActions";
import type { TestApp } from "./startTestApp";

export const TEAMMATE_ID = "7b1f3c52-6a0e-4d8b-9c47-2e5a8d913f60";

/** Advances the clock first, so that each shot is the journal's latest. */
function addLatestShot(app: TestApp, bagId: string, overrides: Partial<ShotFields>) {
	app.device.clock.timeMs += 1000;
	return addShot(app, bagId, { pulled_at: new Date(app.device.clock.timeMs).toISOString(), ...overrides });
}

export function addOwnShot(app: TestApp, bagId: string, overrides?: Partial<ShotFields>) {
	return addLatestShot(app, bagId, { author_id: app.scope.accountId, ...overrides });
}

export function addTeammateShot(app: TestApp, bagId: string, overrides?: Partial<ShotFields>) {
	return addLatestShot(app, bagId, { author_id: TEAMMATE_ID, ...overrides });
}

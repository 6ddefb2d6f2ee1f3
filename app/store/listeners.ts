import { registerAccountListeners } from "@/app/core/account/account.listeners";
import { registerBagListeners } from "@/app/core/bags/bags.listeners";
import { registerLogListeners } from "@/app/core/log/log.listeners";
import { registerSyncListeners } from "@/app/core/sync/sync.listeners";
import { registerTeamListeners } from "@/app/core/team/team.listeners";

import type { StartListening } from "./types";

/** Each function runs once per store and registers one context's listeners. */
export const listenerRegistrations: ((startListening: StartListening) => void)[] = [
	registerAccountListeners,
	registerBagListeners,
	registerLogListeners,
	registerSyncListeners,
	registerTeamListeners,
];

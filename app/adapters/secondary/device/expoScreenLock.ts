import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import type { ScreenLockGateway } from "@/app/core/device/device.gateway";

import { randomIds } from "./randomIds";

/** Android rejects both calls while the app has no activity, and then there is no screen to keep on. */
function ignoreRejection() {}

export const expoScreenLock: ScreenLockGateway = {
	preventScreenLock() {
		// One tag per call, so that releasing this lock does not release another caller's.
		const tag = randomIds.createId();
		const activation = activateKeepAwakeAsync(tag).catch(ignoreRejection);
		return () => {
			activation.then(() => deactivateKeepAwake(tag)).catch(ignoreRejection);
		};
	},
};

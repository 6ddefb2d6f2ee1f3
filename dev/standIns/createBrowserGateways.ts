import { expoClipboard } from "@/app/adapters/secondary/device/expoClipboard";
import { expoPhotoPicker } from "@/app/adapters/secondary/device/expoPhotoPicker";
import { expoScreenLock } from "@/app/adapters/secondary/device/expoScreenLock";
import { randomIds } from "@/app/adapters/secondary/device/randomIds";
import { systemClock } from "@/app/adapters/secondary/device/systemClock";
import { PhotoAccessDeniedError } from "@/app/core/photos/photoCapture.gateway";
import type { DeviceGateways } from "@/app/store/gateways";

import { browserDocuments } from "./browserDocuments";
import { browserAttachmentFiles } from "./browserAttachmentFiles";
import { createBrowserScale } from "./createBrowserScale";
import { STORAGE_KEYS } from "./storageKeys";
import { recordSystemCall } from "./systemCalls";

/** The phone's own adapters where they run in a browser, and stand-ins for the rest. */
export function createBrowserGateways(): DeviceGateways {
	return {
		clipboard: expoClipboard,
		clock: systemClock,
		ids: randomIds,
		screenLock: expoScreenLock,

		bluetooth: createBrowserScale(),
		documents: browserDocuments,
		locale: { getCurrencyCode: () => "EUR" },
		attachmentFiles: browserAttachmentFiles,
		photoPicker: {
			...expoPhotoPicker,
			async pickPhoto(source) {
				if (localStorage.getItem(STORAGE_KEYS.photoAccess) === "denied")
					throw new PhotoAccessDeniedError(source);
				return expoPhotoPicker.pickPhoto(source);
			},
			// A browser holds the picked photo in memory.
			deleteTemporaryFiles: async () => {},
		},
		// A browser's `Date` follows the system's time zone.
		runtime: { isTimeZoneStale: () => false, reloadApp: async () => location.reload() },
		sessionStorage: {
			readSession: async () => localStorage.getItem(STORAGE_KEYS.session),
			writeSession: async (session) => localStorage.setItem(STORAGE_KEYS.session, session),
			clearSession: async () => localStorage.removeItem(STORAGE_KEYS.session),
		},
		shareSheet: {
			shareText: async (text) =>
				recordSystemCall({ name: "shareText", argument: text }, "A phone opens its share sheet here."),
		},
		systemSettings: {
			openAppSettings: async () =>
				recordSystemCall({ name: "openAppSettings" }, "A phone opens the app's permissions here."),
		},
	};
}

import type { DeviceGateways } from "@/app/store/gateways";

import { createExpoRuntime } from "./createExpoRuntime";
import { expoClipboard } from "./expoClipboard";
import { expoDocuments } from "./expoDocuments";
import { expoAttachmentFiles } from "./expoAttachmentFiles";
import { expoLocale } from "./expoLocale";
import { expoPhotoPicker } from "./expoPhotoPicker";
import { expoScreenLock } from "./expoScreenLock";
import { expoSystemSettings } from "./expoSystemSettings";
import { randomIds } from "./randomIds";
import { secureSessionStorage } from "./secureSessionStorage";
import { systemBluetooth } from "./systemBluetooth";
import { systemClock } from "./systemClock";
import { systemShareSheet } from "./systemShareSheet";

export function createDeviceGateways(): DeviceGateways {
	return {
		bluetooth: systemBluetooth,
		clipboard: expoClipboard,
		clock: systemClock,
		documents: expoDocuments,
		ids: randomIds,
		locale: expoLocale,
		attachmentFiles: expoAttachmentFiles,
		photoPicker: expoPhotoPicker,
		runtime: createExpoRuntime(),
		screenLock: expoScreenLock,
		sessionStorage: secureSessionStorage,
		shareSheet: systemShareSheet,
		systemSettings: expoSystemSettings,
	};
}

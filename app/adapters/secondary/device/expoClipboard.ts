import { setStringAsync } from "expo-clipboard";

import type { ClipboardGateway } from "@/app/core/device/device.gateway";

export const expoClipboard: ClipboardGateway = {
	async copyText(text) {
		await setStringAsync(text);
	},
};

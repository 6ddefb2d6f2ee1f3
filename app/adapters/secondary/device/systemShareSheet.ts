import { Share } from "react-native";

import type { ShareSheetGateway } from "@/app/core/device/device.gateway";

export const systemShareSheet: ShareSheetGateway = {
	async shareText(text) {
		// Android ignores the `url` key, so a link is shared as `message` too.
		await Share.share({ message: text });
	},
};

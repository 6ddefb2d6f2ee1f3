// Hermes has no crypto.getRandomValues, which uuid requires. The polyfill delegates to expo-crypto.
import "react-native-get-random-values";
import { v4 as createUuid } from "uuid";

import type { IdGateway } from "@/app/core/device/device.gateway";

export const randomIds: IdGateway = {
	createId: () => createUuid(),
};

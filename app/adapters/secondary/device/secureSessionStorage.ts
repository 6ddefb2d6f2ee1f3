import { File, Paths } from "expo-file-system";
import * as SecureStore from "expo-secure-store";

import type { SessionStorageGateway } from "@/app/core/account/sessionStorage.gateway";

const SESSION_KEY = "pucknote.session";
const INSTALL_MARKER_FILE_NAME = "install-marker";

const KEYCHAIN_OPTIONS: SecureStore.SecureStoreOptions = {
	// A token refresh can complete while the phone is locked, and a backup must not clone a refresh token.
	keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

function clearSession() {
	return SecureStore.deleteItemAsync(SESSION_KEY, KEYCHAIN_OPTIONS);
}

/** The iOS keychain survives an uninstall and the app's files do not, so no marker means a first launch. */
async function clearSessionOnFirstLaunch() {
	const marker = new File(Paths.document, INSTALL_MARKER_FILE_NAME);
	if (marker.exists) return;
	await clearSession();
	marker.create({ overwrite: true });
}

export const secureSessionStorage: SessionStorageGateway = {
	async readSession() {
		await clearSessionOnFirstLaunch();
		return SecureStore.getItemAsync(SESSION_KEY, KEYCHAIN_OPTIONS);
	},

	async writeSession(serializedSession) {
		await clearSessionOnFirstLaunch();
		await SecureStore.setItemAsync(SESSION_KEY, serializedSession, KEYCHAIN_OPTIONS);
	},

	clearSession,
};

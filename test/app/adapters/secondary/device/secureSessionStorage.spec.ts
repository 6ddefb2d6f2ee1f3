import { Paths } from "expo-file-system";
import * as SecureStore from "expo-secure-store";

import { secureSessionStorage } from "@/app/adapters/secondary/device/secureSessionStorage";

const mockKeychain = new Map<string, string>();

jest.mock("expo-secure-store", () => ({
	AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
	getItemAsync: jest.fn(async (key: string) => mockKeychain.get(key) ?? null),
	setItemAsync: jest.fn(async (key: string, value: string) => mockKeychain.set(key, value)),
	deleteItemAsync: jest.fn(async (key: string) => mockKeychain.delete(key)),
}));

/** An uninstall deletes the app's files and leaves the keychain. */
function uninstallApp() {
	for (const entry of Paths.document.list()) entry.delete();
}

describe("session storage on a phone", () => {
	beforeEach(() => {
		uninstallApp();
		mockKeychain.clear();
	});

	it("returns the session that was written", async () => {
		await secureSessionStorage.writeSession("session");

		expect(await secureSessionStorage.readSession()).toBe("session");
	});

	it("removes a cleared session from the keychain", async () => {
		await secureSessionStorage.writeSession("session");

		await secureSessionStorage.clearSession();

		expect(mockKeychain.size).toBe(0);
	});

	it("clears the previous installation's session on a first launch", async () => {
		await secureSessionStorage.writeSession("session");
		uninstallApp();

		expect(await secureSessionStorage.readSession()).toBeNull();
		expect(mockKeychain.size).toBe(0);
	});

	it("retries that clearing when the keychain was unavailable", async () => {
		await secureSessionStorage.writeSession("session");
		uninstallApp();
		jest.mocked(SecureStore.deleteItemAsync).mockRejectedValueOnce(new Error("Keychain unavailable"));
		await expect(secureSessionStorage.readSession()).rejects.toThrow("Keychain unavailable");

		expect(await secureSessionStorage.readSession()).toBeNull();
	});

	it("excludes the session from transfers to another phone", async () => {
		await secureSessionStorage.writeSession("session");

		expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), "session", {
			keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
		});
	});
});

import { setImmediate as flushPromises } from "node:timers/promises";

import { expoScreenLock } from "@/app/adapters/secondary/device/expoScreenLock";

const mockActiveTags = new Set<string>();

jest.mock("expo-keep-awake", () => ({
	activateKeepAwakeAsync: (tag: string) => Promise.resolve().then(() => mockActiveTags.add(tag)),
	deactivateKeepAwake: async (tag: string) => mockActiveTags.delete(tag),
}));

describe("the screen lock on a phone", () => {
	beforeEach(() => mockActiveTags.clear());

	it("keeps the screen on while another caller still needs it", async () => {
		const releaseFirstLock = expoScreenLock.preventScreenLock();
		expoScreenLock.preventScreenLock();

		releaseFirstLock();
		await flushPromises();

		expect(mockActiveTags.size).toBe(1);
	});

	it("releases a lock whose activation has not finished yet", async () => {
		const releaseLock = expoScreenLock.preventScreenLock();

		releaseLock();
		await flushPromises();

		expect(mockActiveTags.size).toBe(0);
	});
});

import { buildBag, buildShot } from "@/dev/sample/records";

import type { Device } from "./Device";
import { expect, test as baseTest } from "./fixtures";
import { getShotRows } from "./shotActions";

export { expect };

/** `device` is on the Shots tab of a journal with one bag and one shot: 18 g, 36 g, 28 s, grind 12. */
export const test = baseTest.extend<{ device: Device }>({
	async device({ account, openDevice }, provide) {
		const bag = buildBag();
		await account.pushRecords([bag, buildShot(bag)]);
		const device = await openDevice({ account });
		await expect(getShotRows(device.page)).toHaveCount(1);
		await provide(device);
	},
});

import { buildBag } from "@/dev/sample/records";

import {
	addBag,
	getBagCard,
	openBagDetail,
	openBagSegment,
	pickDate,
	saveBagForm,
} from "./support/bagActions";
import { expect, test } from "./support/fixtures";

// Daylight saving time starts in Los Angeles on 8 March 2026.
const LOS_ANGELES = {
	timezoneId: "America/Los_Angeles",
	morningTime: new Date("2026-03-01T08:00-08:00"),
	eveningTime: new Date("2026-03-01T20:00-08:00"),
	viewingTime: new Date("2026-03-11T23:00-07:00"),
};
const AUCKLAND = {
	timezoneId: "Pacific/Auckland",
	morningTime: new Date("2026-03-01T08:00+13:00"),
	eveningTime: new Date("2026-03-01T20:00+13:00"),
	viewingTime: new Date("2026-03-11T00:30+13:00"),
};

for (const entryZone of [LOS_ANGELES, AUCKLAND]) {
	test(`bags roasted on 1 March and added in ${entryZone.timezoneId} are 10 days old on 11 March in every time zone`, async ({
		account,
		openDevice,
	}) => {
		const { page } = await openDevice({
			account,
			timezoneId: entryZone.timezoneId,
			time: entryZone.morningTime,
		});
		await addBag(page, { name: "Morning bag", roastDate: "2026-03-01" });
		await page.clock.setSystemTime(entryZone.eveningTime);
		await addBag(page, { name: "Evening bag", roastDate: "2026-03-01" });
		await expect.poll(() => account.pullRecords()).toHaveLength(2);

		for (const { timezoneId, viewingTime } of [LOS_ANGELES, AUCKLAND]) {
			const viewer = await openDevice({ account, timezoneId, time: viewingTime });
			await openBagSegment(viewer.page, "Unopened");
			await expect(getBagCard(viewer.page, "Morning bag")).toContainText("Roasted 1 Mar · 10 days ago");
			await expect(getBagCard(viewer.page, "Evening bag")).toContainText("Roasted 1 Mar · 10 days ago");
		}
	});
}

test("a bag frozen from 11 January to 1 March is 62 days off roast and 13 unfrozen on 4 March", async ({
	account,
	openDevice,
}) => {
	await account.pushRecords([buildBag({ roast_date: "2026-01-01" })]);
	const { page } = await openDevice({
		account,
		timezoneId: "America/Chicago",
		time: new Date("2026-03-04T19:30-06:00"),
	});

	await openBagDetail(page, "Unopened");
	await page.getByRole("button", { name: "Edit bag" }).click();
	await pickDate(page, "Freeze date", "2026-01-11");
	await pickDate(page, "Thaw date", "2026-03-01");
	await saveBagForm(page);

	await expect(page.getByTestId("bag-summary")).toContainText("62 days off roast · 13 unfrozen");
});

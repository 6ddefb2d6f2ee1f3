import { startTestApp } from "@/test/support/app/startTestApp";
import { getLastSharedFile, shareCsv } from "@/test/support/transfer/transferActions";

it.each([
	["Zoë’s workspace", "-zoës-workspace"],
	["../Bar: 2nd floor?", "-bar-2nd-floor"],
	["喫茶店", "-喫茶店"],
	["☕️", ""],
	["a".repeat(80), `-${"a".repeat(40)}`],
])("names an export of the workspace %s", async (teamName, expectedSuffix) => {
	const app = await startTestApp();
	app.device.clock.timeMs = new Date("2026-03-11T12:00").getTime();
	await shareCsv(app, teamName);
	expect(getLastSharedFile(app).name).toBe(`pucknote-shots-2026-03-11${expectedSuffix}.csv`);
});

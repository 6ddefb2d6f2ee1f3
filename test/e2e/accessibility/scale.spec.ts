import { buildBag, buildShot } from "@/dev/sample/records";

import { openSettings } from "../support/accountActions";
import { getButton, pressButton } from "../support/pageActions";
import { runScaleAction } from "../support/scaleActions";
import { auditScreen, test } from "./audit";

test("pairing a scale and its timer are accessible", async ({ account, openDevice }) => {
	const bag = buildBag();
	await account.pushRecords([bag, buildShot(bag)]);
	const { page } = await openDevice({ account });

	await openSettings(page, "Bluetooth scale");
	await pressButton(page, "Connect a scale");
	await auditScreen("Scale pairing", getButton(page, "BOOKOO SC 4021"));
	await pressButton(page, "BOOKOO SC 4021");
	await auditScreen("Paired scale", page.getByText("Connected", { exact: true }));

	await pressButton(page, "Back");
	await page.getByRole("tab", { name: "Shots" }).click();
	await pressButton(page, "Pull this shot");
	await runScaleAction(page, "Weigh beans");
	await auditScreen("Timer with a scale", getButton(page, "Use 18.2 g as the dose"));
});

import { buildBag, buildShot } from "@/dev/sample/records";

import { confirmSheet, openSettings } from "../support/accountActions";
import { expect } from "../support/fixtures";
import { pushConflict } from "../support/conflicts";
import { getButton, pressButton } from "../support/pageActions";
import { getShotRows, logShot } from "../support/shotActions";
import { auditScreen, auditSheet, test } from "./audit";

test("paused sync and an expired session are accessible", async ({ account, backend, openDevice }) => {
	const bag = buildBag();
	await account.pushRecords([bag, buildShot(bag)]);
	const { page, context } = await openDevice({ account });
	await getShotRows(page).waitFor();

	await context.route(`${backend.apiUrl}/sync/**`, (route) => route.fulfill({ status: 503 }));
	await openSettings(page, "Sync now");
	await auditScreen("Settings, sync paused", page.getByText("Sync paused"));
	await page.getByRole("tab", { name: "Shots" }).click();
	await auditScreen("Shots, sync paused", getShotRows(page));

	await backend.queryRows("DELETE FROM sessions WHERE user_id = $1", [account.session.user.id]);
	await openSettings(page, "Members");
	await auditScreen("Members, session expired", getButton(page, "Sign in"));
});

test("Review is accessible", async ({ account, backend, openDevice }) => {
	const bag = buildBag();
	const shot = buildShot(bag);
	await account.pushRecords([bag, shot]);
	await pushConflict(
		account,
		shot,
		{ yield_g: 38, notes: "Lovely fruit, sharp finish." },
		{ yield_g: 42, notes: "Good with milk." },
	);
	const { page, context } = await openDevice({ account });
	await auditScreen("Shots, needs review", getButton(page, "Review"));

	// The form lets no invalid value through, so the request is altered on its way.
	await context.route(`${backend.apiUrl}/sync/push*`, (route) =>
		route.continue({ postData: route.request().postData()?.replace('"yield_g":99', '"yield_g":999') }),
	);
	await logShot(page, { Yield: "99" });
	await pressButton(page, "Back");
	await pressButton(page, "Review");
	await auditScreen("Review", getButton(page, "Fix"));
	await pressButton(page, "Discard");
	await auditSheet(page, "Discard");

	await pressButton(page, "Restore");
	await auditScreen("Review, after Restore", getButton(page, "Undo"));
	await pressButton(page, "Dismiss");
	await pressButton(page, "Discard");
	await confirmSheet(page, "Discard");
	await auditScreen("Review, empty", page.getByText("Nothing to review"));
});

test("a full team's refusal is accessible, and Try again sends the shot", async ({
	account,
	backend,
	openDevice,
}) => {
	const bag = buildBag();
	await account.pushRecords([bag, buildShot(bag)]);
	const setUsedBytes = (byteCount: number) =>
		backend.queryRows("UPDATE storage_usage SET byte_count = $1 WHERE team_id = $2", [
			byteCount,
			account.session.team.id,
		]);
	await setUsedBytes(250_000_000);
	const { page } = await openDevice({ account });
	await getShotRows(page).waitFor();

	await logShot(page);
	await pressButton(page, "Back");
	await pressButton(page, "Review");
	await auditScreen("Review, team full", page.getByText("Your team has used its 250 MB"));

	await setUsedBytes(0);
	await pressButton(page, "Try again");
	await page.getByText("Nothing to review").waitFor();
	expect(await account.pullRecords()).toHaveLength(3);
});

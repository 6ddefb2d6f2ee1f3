import type { Locator } from "@playwright/test";

import { addBag, submitBagForm } from "./support/bagActions";
import { countInputEvents } from "./support/countInputEvents";
import { expect, test } from "./support/fixtures";
import { getButton, getTextField, pressButton } from "./support/pageActions";
import { logShot } from "./support/shotActions";

/** Fails if the user would have to scroll to `control`. */
async function tapInViewport(control: Locator) {
	await expect(control).toBeInViewport({ ratio: 1 });
	await control.tap();
}

/** Fails if the user would have to tap `field` first. */
async function typeInFocusedField(field: Locator, text: string) {
	await expect(field).toBeFocused();
	await field.pressSequentially(text);
}

test("from an empty journal to useful advice takes at most 11 taps", async ({ account, openDevice }) => {
	const { page } = await openDevice({ account, viewport: { width: 375, height: 667 } });
	await expect(page.getByRole("group", { name: "A good place to start" })).toBeVisible();
	const counts = await countInputEvents(page);

	await tapInViewport(getButton(page, "Add bag"));
	await typeInFocusedField(getTextField(page, "Roaster"), "Harbour Lane");
	await tapInViewport(getTextField(page, "Coffee name"));
	await typeInFocusedField(getTextField(page, "Coffee name"), "House Blend");
	await tapInViewport(getTextField(page, "Weight"));
	await typeInFocusedField(getTextField(page, "Weight"), "250");
	await tapInViewport(getButton(page, "Save bag"));
	await tapInViewport(getButton(page, "Pull your first shot"));
	const startTimeMs = Date.now();
	await page.clock.setFixedTime(startTimeMs);
	await tapInViewport(getButton(page, "Start timer"));
	await page.clock.setFixedTime(startTimeMs + 17_000);
	await tapInViewport(getButton(page, "Stop timer"));
	await typeInFocusedField(getTextField(page, "Grind"), "14");
	await tapInViewport(getButton(page, "Save shot"));
	await tapInViewport(page.getByRole("checkbox", { name: "Sour" }));

	await expect(page.getByRole("group", { name: "Next shot" })).toContainText(/Grind finer: 14 → \d.*sour/);
	expect((await counts.jsonValue()).tapCount).toBe(9);
});

test("an all-in-one machine is entered once, and the first shot uses it", async ({ account, openDevice }) => {
	await account.sendRequest("PATCH", "/account", { display_name: "Sam" });
	const { page } = await openDevice({ account });
	await page.getByRole("button", { name: "Your coffee" }).click();
	await submitBagForm(page);

	await page.getByRole("button", { name: "Your machine and grinder" }).click();
	await typeInFocusedField(getTextField(page, "Machine"), "Barista Express");
	await page.getByRole("checkbox", { name: "It has a built-in grinder" }).click();
	await pressButton(page, "Save setup");
	await logShot(page);

	await expect(page.getByRole("group", { name: "Shot summary" })).toContainText("Sam’s setup");
	await expect(page.getByText("Barista Express grinder", { exact: true })).toBeVisible();
});

test("a first bag from the Bags tab leads to the first shot", async ({ account, openDevice }) => {
	const { page } = await openDevice({ account });
	await addBag(page);
	await pressButton(page, "On to your first shot");
	await expect(getButton(page, "Pull your first shot")).toBeVisible();
});

test("the empty journal shows an invitation", async ({ account, backend, openDevice }) => {
	const owner = await backend.createAccount();
	await owner.sendRequest("POST", "/team/invitations", { email: account.email });
	const { page } = await openDevice({ account });
	await expect(getButton(page, "Accept")).toBeInViewport();
});

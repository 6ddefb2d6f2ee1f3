import { expect, test } from "./support/fixtures";

test("a second tab explains that it waits, and starts when the first one closes", async ({
	account,
	openDevice,
}) => {
	const { page: firstTab, context } = await openDevice({ account });
	await expect(firstTab.getByRole("heading", { name: "Shots", exact: true })).toBeVisible();

	const secondTab = await context.newPage();
	await secondTab.goto(firstTab.url());
	await expect(secondTab.getByRole("alert")).toContainText("Pucknote is open in another tab");

	await firstTab.close();
	await expect(secondTab.getByRole("heading", { name: "Shots", exact: true })).toBeVisible();
});

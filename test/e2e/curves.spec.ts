import { seedSampleJournal } from "@/dev/sample/seedSampleJournal";

import { expect, test } from "./support/fixtures";
import { pressButton } from "./support/pageActions";
import { getShotRows } from "./support/shotActions";

test("a synced curve shows on Shot detail and in Compare", async ({ account, openDevice }) => {
	await seedSampleJournal(account);
	const { page } = await openDevice({ account });
	await getShotRows(page).filter({ hasText: "Guji Hambela" }).nth(1).click();
	await expect(page.getByRole("img", { name: /^Weight over time\. This shot: \d+ g at/ })).toBeVisible();
	await expect(page.getByText(/^first drip \d+ s · peak \d\.\d g\/s$/)).toBeVisible();

	await pressButton(page, "Compare with another shot");
	await expect(page.getByRole("img", { name: /Left shot: \d+ g at .* Right shot: \d+ g at/ })).toBeVisible();
});

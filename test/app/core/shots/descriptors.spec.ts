import { randomUUID } from "node:crypto";

import { listDescriptorOptions } from "@/app/core/shots/descriptors";
import { addBag, addShot } from "@/test/support/app/journalActions";
import { startTestApp } from "@/test/support/app/startTestApp";

it("ranks the user's own most used descriptors above a teammate's", async () => {
	const app = await startTestApp();
	const bagId = await addBag(app);
	const ownShot = { author_id: app.scope.accountId };
	await addShot(app, bagId, { ...ownShot, descriptors: ["berry", "jammy"] });
	await addShot(app, bagId, { ...ownShot, descriptors: ["jammy"] });
	for (let count = 0; count < 3; count++)
		await addShot(app, bagId, { author_id: randomUUID(), descriptors: ["smoky"] });

	expect(await app.gateways.shots.listFrequentDescriptors(app.scope, 12)).toEqual([
		"jammy",
		"berry",
		"smoky",
	]);
});

it("offers the journal's descriptors before the default ones", () => {
	expect(listDescriptorOptions(["jammy", "Sour"], []).slice(0, 3)).toEqual(["jammy", "Sour", "bitter"]);
});

it("does not move a chip when it is selected", () => {
	expect(listDescriptorOptions([], ["sweet"])).toEqual(listDescriptorOptions([], []));
});

it("adds a chip for a selected descriptor that is not suggested", () => {
	expect(listDescriptorOptions([], ["black tea"]).at(-1)).toBe("black tea");
});

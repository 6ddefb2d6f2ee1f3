import { matchesTasteWord, type TasteWord } from "@/app/core/shots/tasteWords";
import { toggleShotTaste } from "@/app/core/shots/usecases/recordTaste";
import { addBag, addShot, listShots } from "@/test/support/app/journalActions";
import { startTestApp } from "@/test/support/app/startTestApp";

it.each<[TasteWord[], number | null, number | null]>([
	[["sour"], -2, 0],
	[["bitter"], 2, 0],
	[["balanced"], 0, 0],
	[["strong"], 0, 2],
	[["sour", "weak"], -2, -2],
	[["sour", "bitter"], 2, 0],
	[["sour", "weak", "sour"], 0, -2],
	[["sour", "weak", "balanced"], 0, 0],
	[["sour", "sour"], null, null],
	[["balanced", "balanced"], null, null],
])("quick taps on %j store extraction %s and strength %s", async (words, extraction, strength) => {
	const app = await startTestApp();
	const shotId = await addShot(app, await addBag(app));

	await Promise.all(words.map((word) => app.store.dispatch(toggleShotTaste(shotId, word))));

	expect(await listShots(app)).toMatchObject([{ extraction, strength }]);
});

it("reads any under-extracted point as sour", () => {
	expect(matchesTasteWord({ extraction: -5, strength: 1 }, "sour")).toBe(true);
});

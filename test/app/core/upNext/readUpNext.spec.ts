import { readUpNext } from "@/app/core/upNext/readUpNext";
import { addOwnShot } from "@/test/support/app/householdActions";
import { addBag } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

let app: TestApp;

beforeEach(async () => {
	app = await startTestApp();
	await addOwnShot(app, await addBag(app));
});

it("reads the equipment once", async () => {
	const listEquipment = jest.fn(app.gateways.equipment.listEquipment);
	await readUpNext(
		{ ...app.gateways, equipment: { ...app.gateways.equipment, listEquipment } },
		app.scope,
		null,
	);
	expect(listEquipment).toHaveBeenCalledTimes(1);
});

it("finds the default bag's setup without a query that depends on the bag", async () => {
	const listShots = jest.fn(app.gateways.shots.listShots);
	await readUpNext({ ...app.gateways, shots: { ...app.gateways.shots, listShots } }, app.scope, null);
	expect(listShots.mock.calls.map(([, filter]) => filter)).toEqual([{ authorId: app.scope.accountId }]);
});

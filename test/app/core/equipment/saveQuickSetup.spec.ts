import { randomUUID } from "node:crypto";

import { describeEquipment } from "@/app/core/equipment/equipmentLists";
import {
	BLANK_QUICK_SETUP_VALUES,
	quickSetupFormSchema,
	type QuickSetupValues,
} from "@/app/core/equipment/quickSetupForm";
import { saveQuickSetup } from "@/app/core/equipment/usecases/saveQuickSetup";
import { listSetupEquipmentIds } from "@/contract/setup";
import { startTestApp } from "@/test/support/app/startTestApp";

it.each<[Partial<QuickSetupValues>, string, string]>([
	[{ machine: "Gaggia Classic", grinder: "Niche Zero" }, "Gaggia Classic", "Niche Zero · Gaggia Classic"],
	[
		{ machine: "Barista Express", hasBuiltInGrinder: true },
		"Barista Express",
		"Barista Express grinder · Barista Express",
	],
	[{ machine: "Flair 58" }, "Flair 58", "Flair 58"],
	[{ grinder: "Niche Zero" }, "Niche Zero", "Niche Zero"],
])("saves %j as the setup %s with %s", async (values, expectedName, expectedEquipment) => {
	const { store, gateways, scope } = await startTestApp();

	await store.dispatch(saveQuickSetup(randomUUID(), { ...BLANK_QUICK_SETUP_VALUES, ...values }));

	const setups = await gateways.equipment.listSetups(scope);
	const equipment = await gateways.equipment.listEquipment(scope);
	expect(setups).toMatchObject([{ name: expectedName }]);
	expect(describeEquipment(listSetupEquipmentIds(setups[0]!), equipment)).toBe(expectedEquipment);
});

it.each<Partial<QuickSetupValues>>([{ machine: " " }, { grinder: "Niche Zero", hasBuiltInGrinder: true }])(
	"rejects %j on the machine field",
	(values) => {
		const result = quickSetupFormSchema.safeParse({ ...BLANK_QUICK_SETUP_VALUES, ...values });
		expect(result.error?.issues).toMatchObject([{ path: ["machine"] }]);
	},
);

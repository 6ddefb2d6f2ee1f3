import fc from "fast-check";

import { BAG_STATUSES, ROAST_LEVELS } from "@/contract/bag";
import { EQUIPMENT_KINDS } from "@/contract/equipment";
import type { NumericRange } from "@/contract/primitives";
import { SHOT_RANGES } from "@/contract/shot";
import { sanitizeText } from "@/contract/text";
import { addBag, addEquipment, addSetup, addShot } from "@/test/support/app/journalActions";
import type { TestApp } from "@/test/support/app/startTestApp";
import { setPhoto } from "@/test/support/app/syncActions";

const specialCharacter = fc.constantFrom(..."\",;'=+-@\t\n\\/|. 012");
const character = fc.oneof(specialCharacter, fc.string({ unit: "binary", minLength: 1, maxLength: 1 }));
// A spreadsheet's line endings are normalized on import, so a carriage return does not survive a CSV.
const text = fc
	.string({ unit: character, minLength: 1, maxLength: 10 })
	.filter((value) => sanitizeText(value) !== "" && !value.includes("\r"));
const timestamp = fc
	.date({ min: new Date("2015-01-01"), max: new Date("2030-01-01"), noInvalidDate: true })
	.map((date) => date.toISOString());
const calendarDate = timestamp.map((value) => value.slice(0, 10));
const compassAxis = fc.option(fc.integer({ min: -5, max: 5 }));

function createMeasurement({ min, max }: NumericRange) {
	return fc.integer({ min: min * 1000, max: max * 1000 }).map((thousandths) => thousandths / 1000);
}

const equipment = fc.record({
	kind: fc.constantFrom(...EQUIPMENT_KINDS),
	brand: text,
	model: text,
	notes: fc.option(text),
	retired_at: fc.option(timestamp),
	created_at: timestamp,
});

const bag = fc.record({
	roaster: text,
	name: text,
	origin: fc.option(text),
	process: fc.option(text),
	roast_level: fc.option(fc.constantFrom(...ROAST_LEVELS)),
	roast_date: fc.option(calendarDate),
	freeze_date: fc.option(calendarDate),
	thaw_date: fc.option(calendarDate),
	past_freezes: fc.array(fc.record({ freeze_date: calendarDate, thaw_date: calendarDate }), { maxLength: 2 }),
	weight_g: fc.integer({ min: 1, max: 5000 }),
	adjustment_g: fc.integer({ min: -500, max: 500 }),
	status: fc.constantFrom(...BAG_STATUSES),
	opened_at: fc.option(timestamp),
	completed_at: fc.option(timestamp),
	notes: fc.option(text),
	created_at: timestamp,
});

const shotFields = fc.record({
	dose_g: createMeasurement(SHOT_RANGES.dose_g),
	yield_g: createMeasurement(SHOT_RANGES.yield_g),
	time_s: createMeasurement(SHOT_RANGES.time_s),
	temp_c: fc.option(createMeasurement(SHOT_RANGES.temp_c)),
	grind: text,
	drink: fc.option(text),
	strength: compassAxis,
	extraction: compassAxis,
	descriptors: fc.array(text, { maxLength: 4 }),
	notes: fc.option(text),
	rating: fc.option(fc.integer({ min: 1, max: 5 })),
	pulled_at: timestamp,
	created_at: timestamp,
});

const shot = fc.record({
	fields: shotFields,
	usesSetup: fc.boolean(),
	photo: fc.option(fc.uint8Array({ minLength: 1 }), { freq: 2 }),
});

export const journalArbitrary = fc.record({
	equipment: fc.array(equipment, { maxLength: 4 }),
	setup: fc.record({ name: text, retired_at: fc.option(timestamp) }),
	bags: fc.array(fc.record({ fields: bag, shots: fc.array(shot, { maxLength: 4 }) }), { maxLength: 3 }),
});

type GeneratedJournal = typeof journalArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export async function writeGeneratedJournal(app: TestApp, journal: GeneratedJournal) {
	const equipmentIds = await Promise.all(journal.equipment.map((fields) => addEquipment(app, fields)));
	const setupId = await addSetup(app, { ...journal.setup, accessory_ids: equipmentIds });
	for (const { fields: bagFields, shots } of journal.bags) {
		const bagId = await addBag(app, bagFields);
		for (const { fields, usesSetup, photo } of shots) {
			const links = usesSetup ? { setup_id: setupId, equipment_ids: equipmentIds } : {};
			const shotId = await addShot(app, bagId, { ...fields, ...links, author_id: app.scope.accountId });
			if (photo) await setPhoto(app, shotId, photo);
		}
	}
}

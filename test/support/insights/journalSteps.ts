import fc from "fast-check";

import { RuleViolationError } from "@/app/core/errors/RuleViolationError";
import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import type { BagFields } from "@/contract/bag";

import { addBag, addCoffeeUse, addPortionBatch, addShot, editRecord } from "../app/journalActions";
import type { TestApp } from "../app/startTestApp";
import { listLiveRecords } from "./recomputeInsights";

export const AUTHOR_IDS = ["11111111-1111-4111-8111-111111111111", "22222222-2222-4222-8222-222222222222"];

const TABLES = ["bags", "shots", "coffee_uses", "portion_batches"] as const;
const QUARTER_HOUR_MS = 15 * 60_000;

// The starts of both periods, of a month and of a year, a change to daylight saving time, today and the future.
const date = fc.constantFrom(
	...["2009-06-01", "2024-01-01", "2025-04-01", "2026-01-01", "2026-02-10"],
	...["2026-02-22", "2026-03-01", "2026-03-08", "2026-03-11", "2026-05-01"],
);

/** Within 14 hours of midnight UTC, so that the time zone decides the date. */
const timestamp = fc
	.tuple(date, fc.integer({ min: -56, max: 56 }))
	.map(([day, quarterHours]) => new Date(Date.parse(day) + quarterHours * QUARTER_HOUR_MS).toISOString());

const rating = fc.option(fc.integer({ min: 1, max: 5 }), { freq: 3 });

const bagFields = fc.record({
	name: fc.constantFrom("Nyeri", "nyeri", "Guji"),
	roaster: fc.constantFrom("Fieldnote", "Slow Tide"),
	origin: fc.constantFrom(null, "Kenya", "KENYA", "Perú", "Peru"),
	process: fc.constantFrom(null, "Washed", "Natural"),
	weight_g: fc.constantFrom(250, 340, 1000),
	price: fc.constantFrom(null, 0, 14.5, 1800),
	currency: fc.constantFrom("EUR", "JPY", null),
	rating,
	would_buy_again: fc.constantFrom(null, true, false),
	roast_date: fc.constantFrom("2026-02-15", "2026-02-01", "2025-12-25", null),
	completed_at: fc.option(timestamp, { freq: 2 }),
});

const freezeFields = fc.constantFrom<Partial<BagFields>>(
	{ freeze_date: null, thaw_date: null },
	{ freeze_date: "2026-02-20", thaw_date: null },
	{ freeze_date: "2026-02-20", thaw_date: "2026-02-27" },
	{
		freeze_date: "2026-02-28",
		thaw_date: null,
		past_freezes: [{ freeze_date: "2026-02-01", thaw_date: "2026-02-18" }],
	},
);

const shotFields = fc.record({
	pulled_at: timestamp,
	dose_g: fc.integer({ min: 70, max: 220 }).map((decigrams) => decigrams / 10),
	rating,
	descriptors: fc.subarray(["sour", "balanced"]),
});

/** Each step carries the values for every table. An index picks a live record, modulo their count. */
export const writeStep = fc.record({
	action: fc.constantFrom("add", "add", "add", "edit", "edit", "delete"),
	table: fc.constantFrom(...TABLES, "bags", "shots", "shots", "shots", "shots"),
	recordIndex: fc.nat(99),
	parentIndex: fc.nat(99),
	hasLink: fc.boolean(),
	author_id: fc.constantFrom(...AUTHOR_IDS, null),
	date: fc.option(date),
	bagFields: fc.tuple(bagFields, freezeFields).map(([bag, freezeDates]) => ({ ...bag, ...freezeDates })),
	shotFields,
});

type WriteStep = typeof writeStep extends fc.Arbitrary<infer Step> ? Step : never;

async function writeRecord(app: TestApp, step: WriteStep): Promise<unknown> {
	function pickId(table: (typeof TABLES)[number], index: number) {
		const records = listLiveRecords(app, table);
		return records[index % records.length]?.id ?? null;
	}
	const { table, parentIndex, hasLink } = step;
	const id = step.action === "add" ? null : pickId(table, step.recordIndex);
	const bag_id = pickId("bags", parentIndex);
	if (!bag_id) return addBag(app, step.bagFields);
	if (id && step.action === "delete") return app.store.dispatch(deleteRecord({ table, id }));

	switch (table) {
		case "bags":
			return id ? editRecord(app, table, id, step.bagFields) : addBag(app, step.bagFields);
		case "shots": {
			const fields = {
				...step.shotFields,
				bag_id,
				portion_batch_id: hasLink ? pickId("portion_batches", parentIndex) : null,
			};
			return id
				? editRecord(app, table, id, fields)
				: addShot(app, bag_id, { ...fields, author_id: step.author_id });
		}
		case "coffee_uses": {
			const fields = {
				bag_id,
				use_date: step.date,
				shot_id: hasLink ? pickId("shots", step.recordIndex) : null,
			};
			return id ? editRecord(app, table, id, fields) : addCoffeeUse(app, bag_id, fields);
		}
		case "portion_batches": {
			const fields = { freeze_date: step.date ?? "2026-02-18" };
			return id ? editRecord(app, table, id, fields) : addPortionBatch(app, bag_id, fields);
		}
	}
}

/** A write that the app refuses, such as deleting a bag with shots, changes nothing. */
export async function runWriteStep(app: TestApp, step: WriteStep): Promise<void> {
	try {
		await writeRecord(app, step);
	} catch (error) {
		if (!(error instanceof RuleViolationError)) throw error;
	}
}

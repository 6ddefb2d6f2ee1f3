import { z } from "zod";

import { createLenientListSchema, lenientNumberTextSchema, lenientTextSchema } from "../lenientSchemas";

// A sample is a number or text. A CSV file that a spreadsheet saved may have decimal commas.
const seriesSchema = createLenientListSchema(
	lenientTextSchema.transform((text) => Number.parseFloat(text.replace(",", "."))),
);

/** One shot as Visualizer's JSON holds it. Its keys are mostly those of a Decent machine's settings. */
export const shotFileSchema = z.object({
	id: lenientTextSchema,
	start_time: lenientTextSchema,
	bean_weight: lenientNumberTextSchema,
	drink_weight: lenientNumberTextSchema,
	drink_tds: lenientNumberTextSchema,
	duration: lenientNumberTextSchema,
	grinder_setting: lenientTextSchema,
	grinder_model: lenientTextSchema,
	bean_brand: lenientTextSchema,
	bean_type: lenientTextSchema,
	bean_notes: lenientTextSchema,
	roast_date: lenientTextSchema,
	roast_level: lenientTextSchema,
	espresso_notes: lenientTextSchema,
	espresso_enjoyment: lenientNumberTextSchema,
	private_notes: lenientTextSchema,
	profile_title: lenientTextSchema,
	beverage_type: lenientTextSchema,
	machine_name: lenientTextSchema,
	brew_temperature: lenientNumberTextSchema,
	tags: createLenientListSchema(lenientTextSchema),
	timeframe: seriesSchema,
	data: z.object({ espresso_weight: seriesSchema }).nullish().catch(null),
});

export type ShotFile = z.output<typeof shotFileSchema>;

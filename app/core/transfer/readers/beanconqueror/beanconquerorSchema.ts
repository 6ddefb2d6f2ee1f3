import { z } from "zod";

import { deriveId } from "../../derivedIds";
import { createLenientListSchema, lenientNumberTextSchema, lenientTextSchema } from "../lenientSchemas";

// These schemas drop every key that they do not name, such as API keys and coordinates.

const flagSchema = z.boolean().default(false).catch(false);
const MAX_UNIX_SECONDS = 10_000_000_000;

const recordSchema = z.object({
	config: z
		.object({
			uuid: lenientTextSchema,
			unix_timestamp: z.coerce.number().positive().max(MAX_UNIX_SECONDS).nullable().catch(null),
		})
		.catch({ uuid: "", unix_timestamp: null }),
	note: lenientTextSchema,
	attachments: createLenientListSchema(z.unknown()),
});

const itemSchema = recordSchema.extend({
	name: lenientTextSchema,
	finished: flagSchema,
	archived: flagSchema,
});

const preparationSchema = itemSchema.extend({
	style_type: lenientTextSchema,
	tools: createLenientListSchema(itemSchema),
});

const beanSchema = itemSchema.extend({
	roaster: lenientTextSchema,
	weight: lenientNumberTextSchema,
	country: lenientTextSchema,
	bean_information: createLenientListSchema(
		z.object({
			country: lenientTextSchema,
			processing: lenientTextSchema,
			variety: lenientTextSchema,
			region: lenientTextSchema,
			farm: lenientTextSchema,
			farmer: lenientTextSchema,
			elevation: lenientTextSchema,
			harvest_time: lenientTextSchema,
			certification: lenientTextSchema,
		}),
	),
	roastingDate: lenientTextSchema,
	openDate: lenientTextSchema,
	frozenDate: lenientTextSchema,
	unfrozenDate: lenientTextSchema,
	frozenGroupId: lenientTextSchema,
	frozenNote: lenientTextSchema,
	buyDate: lenientTextSchema,
	bestDate: lenientTextSchema,
	variety: lenientTextSchema,
	aromatics: lenientTextSchema,
	roast: lenientTextSchema,
	roast_custom: lenientTextSchema,
	roast_range: lenientNumberTextSchema,
	cost: lenientNumberTextSchema,
	rating: lenientNumberTextSchema,
	cupping_points: lenientNumberTextSchema,
	ean_article_number: lenientTextSchema,
	url: lenientTextSchema,
	favourite: flagSchema,
	decaffeinated: flagSchema,
});

const brewSchema = recordSchema.extend({
	bean: lenientTextSchema,
	mill: lenientTextSchema,
	method_of_preparation: lenientTextSchema,
	method_of_preparation_tools: createLenientListSchema(lenientTextSchema),
	grind_size: lenientTextSchema,
	grind_weight: lenientNumberTextSchema,
	bean_weight_in: lenientNumberTextSchema,
	brew_beverage_quantity: lenientNumberTextSchema,
	brew_beverage_quantity_type: lenientTextSchema,
	brew_quantity: lenientNumberTextSchema,
	brew_quantity_type: lenientTextSchema,
	brew_time: lenientNumberTextSchema,
	brew_time_milliseconds: lenientNumberTextSchema,
	brew_temperature: lenientNumberTextSchema,
	rating: lenientNumberTextSchema,
	tds: lenientNumberTextSchema,
	coffee_first_drip_time: lenientNumberTextSchema,
	coffee_first_drip_time_milliseconds: lenientNumberTextSchema,
	coffee_blooming_time: lenientNumberTextSchema,
	mill_speed: lenientNumberTextSchema,
	mill_timer: lenientNumberTextSchema,
	pressure_profile: lenientTextSchema,
	coffee_type: lenientTextSchema,
	favourite: flagSchema,
	best_brew: flagSchema,
	cupped_flavor: z
		.object({ custom_flavors: createLenientListSchema(lenientTextSchema) })
		.nullish()
		.catch(null),
});

const settingsSchema = z.object({
	brew_rating: lenientNumberTextSchema,
	bean_rating: lenientNumberTextSchema,
	currency: lenientTextSchema,
});

function createCollectionSchema<Item extends z.ZodType>(schema: Item) {
	return z
		.array(schema)
		.nullish()
		.transform((items) => items ?? []);
}

export const backupSchema = z.object({
	BEANS: createCollectionSchema(beanSchema),
	BREWS: createCollectionSchema(brewSchema),
	MILL: createCollectionSchema(itemSchema),
	PREPARATION: createCollectionSchema(preparationSchema),
	SETTINGS: createLenientListSchema(settingsSchema),
});

export type Backup = z.output<typeof backupSchema>;
export type Bean = z.output<typeof beanSchema>;
export type Brew = z.output<typeof brewSchema>;
export type Item = z.output<typeof itemSchema>;
export type Preparation = z.output<typeof preparationSchema>;
export type Settings = z.output<typeof settingsSchema>;
type BackupRecord = z.output<typeof recordSchema>;

/** A bean with its bag id and all its brews, espresso or not. */
export interface BeanUsage extends Bean {
	id: string;
	/** `grams` is the coffee that the brew took from the bag. */
	brews: { shotId: string; grams: number; brewedAt: string | null }[];
}

export function getCreatedAt({ config }: BackupRecord): string | null {
	return config.unix_timestamp === null ? null : new Date(config.unix_timestamp * 1000).toISOString();
}

export function deriveRecordId(collection: "bean" | "brew" | "equipment", { config }: BackupRecord): string {
	return deriveId("beanconqueror", collection, config.uuid || String(config.unix_timestamp));
}

/** Where a uuid repeats, references resolve to its first record. */
export function indexByUuid<Value extends BackupRecord>(records: Value[]): Map<string, Value> {
	const identifiedRecords = records.filter((record) => record.config.uuid !== "");
	return new Map(identifiedRecords.reverse().map((record) => [record.config.uuid, record]));
}

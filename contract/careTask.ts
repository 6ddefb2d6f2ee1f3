import { z } from "zod";

import { TEXT_LIMITS } from "./limits";
import { defineOpenEnum } from "./openEnum";
import { createRangeSchema, idSchema, timestampSchema } from "./primitives";
import { defineRecordKind } from "./recordKind";
import { createRequiredTextSchema } from "./text";

export const INTERVAL_UNIT = defineOpenEnum("Due by", { days: "Days", shots: "Shots", grams: "Grams" });

/** Recurring maintenance of one item of equipment. */
export const careTaskFieldsSchema = z.object({
	equipment_id: idSchema,
	name: createRequiredTextSchema("Task", TEXT_LIMITS.name),
	interval_unit: INTERVAL_UNIT.schema,
	interval_amount: createRangeSchema("Interval", { min: 1, max: 1_000_000, unit: "" }).int({
		error: "Interval must be a whole number",
	}),
	created_at: timestampSchema,
});

export type CareTaskFields = z.output<typeof careTaskFieldsSchema>;

export const CARE_TASK_KIND = defineRecordKind(careTaskFieldsSchema, {
	label: "Care task",
	nouns: { singular: "care task", plural: "care tasks" },
	formatName: ({ name }) => name,
	searchableFields: [],
	fieldGroups: [["interval_unit", "interval_amount"]],
	attachments: [],
	fields: {
		equipment_id: { label: "Equipment", type: "reference", table: "equipment", onDelete: "cascade" },
		name: { label: "Task", type: "text" },
		interval_unit: { label: "Due by", type: "choice", labels: INTERVAL_UNIT.labels },
		interval_amount: { label: "Interval", type: "number" },
		created_at: { label: null, type: "timestamp" },
	},
});

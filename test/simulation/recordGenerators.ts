import type { FieldsByTable, TableName } from "@/contract/records";
import { DEFAULT_FIELDS } from "@/dev/sample/defaultFields";

/** How the simulation makes records of one kind. It fills their references itself, from `RECORD_KINDS`. */
interface RecordGenerator<Fields> {
	/** The relative frequency of steps on this kind. */
	weight: number;
	/** A text or timestamp field. Each save writes a unique value to it. */
	markerField: keyof Fields;
	/** `choice` is a random integer from 0 to 59. */
	buildFields(input: { choice: number; userId: string }): Partial<Fields>;
	buildChanges(choice: number): Partial<Fields>;
}

const TIMESTAMP = "2026-03-01T00:00:00.000Z";

export const RECORD_GENERATORS: { [Table in TableName]: RecordGenerator<FieldsByTable[Table]> } = {
	equipment: {
		weight: 1,
		markerField: "notes",
		buildFields: () => ({ ...DEFAULT_FIELDS.equipment, kind: "grinder" }),
		buildChanges: (choice) => ({ retired_at: choice % 2 === 0 ? null : TIMESTAMP }),
	},
	care_tasks: {
		weight: 1,
		markerField: "name",
		buildFields: () => DEFAULT_FIELDS.care_tasks,
		buildChanges: (choice) => ({ interval_amount: 1 + choice }),
	},
	care_completions: {
		weight: 1,
		markerField: "created_at",
		buildFields: () => ({}),
		buildChanges: () => ({}),
	},
	setups: { weight: 1, markerField: "name", buildFields: () => ({}), buildChanges: () => ({}) },
	bags: {
		weight: 2,
		markerField: "notes",
		buildFields: () => DEFAULT_FIELDS.bags,
		buildChanges: (choice) => ({ adjustment_g: choice }),
	},
	portion_batches: {
		weight: 1,
		markerField: "notes",
		// More portions than a history has steps, so that no batch runs out.
		buildFields: () => ({ ...DEFAULT_FIELDS.portion_batches, portion_count: 100 }),
		buildChanges: (choice) => ({ portion_count: 100 + choice }),
	},
	coffee_uses: {
		weight: 1,
		markerField: "notes",
		buildFields: () => ({ ...DEFAULT_FIELDS.coffee_uses, portion_count: 1 }),
		buildChanges: (choice) => ({ amount_g: 1 + choice }),
	},
	shots: {
		weight: 5,
		markerField: "notes",
		buildFields: ({ userId }) => ({ ...DEFAULT_FIELDS.shots, pulled_at: TIMESTAMP, author_id: userId }),
		buildChanges: (choice) => ({ dose_g: 15 + choice / 10 }),
	},
};

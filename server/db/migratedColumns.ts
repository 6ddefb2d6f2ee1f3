import type { MIGRATIONS } from "./migrations";

/** The field columns of the migrations 003 to 006, which are plain SQL. */
// prettier-ignore
interface InitialColumns {
	equipment: "kind" | "brand" | "model" | "notes" | "retired_at";
	setups: "name" | "grinder_id" | "basket_id" | "machine_id" | "accessory_ids" | "retired_at";
	bags:
		| "roaster" | "name" | "origin" | "process" | "roast_level" | "roast_date" | "freeze_date" | "thaw_date"
		| "weight_g" | "adjustment_g" | "status" | "opened_at" | "completed_at" | "notes";
	shots:
		| "bag_id" | "setup_id" | "equipment_ids" | "dose_g" | "yield_g" | "time_s" | "grind" | "temp_c"
		| "strength" | "extraction" | "descriptors" | "notes" | "rating" | "pulled_at" | "author_id";
}

type AddedColumn<Migration, Table extends string> = Migration extends { columns: Record<Table, infer Types> }
	? keyof Types
	: never;

/** The name of each field column that `Table` has once every migration has run. */
export type MigratedColumn<Table extends string> =
	| "created_at"
	| InitialColumns[Table & keyof InitialColumns]
	| AddedColumn<(typeof MIGRATIONS)[keyof typeof MIGRATIONS], Table>;

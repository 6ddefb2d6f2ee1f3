import { formatDayAndTime, formatDayHeading } from "@/app/adapters/primary/react/format/dates";
import type { RecordNames } from "@/app/core/sync/review/review.model";
import { formatDecimal } from "@/contract/decimal";
import type { FieldName } from "@/contract/records";
import { formatTemperature, type TemperatureUnit } from "@/contract/temperature";

export interface DisplayContext {
	names: RecordNames;
	today: string;
	temperatureUnit: TemperatureUnit;
}

/** Null for a field that the user does not edit, which Review leaves out. */
export const FIELD_LABELS: Record<FieldName, string | null> = {
	accessory_ids: "Accessories",
	adjustment_g: "Correction to remaining",
	author_id: null,
	bag_id: "Bag",
	basket_id: "Basket",
	brand: "Brand",
	completed_at: "Completed",
	created_at: null,
	deducted_doses_g: null,
	deducted_shot_ids: null,
	descriptors: "Descriptors",
	dose_g: "Dose",
	equipment_ids: "Equipment",
	extraction: "Extraction",
	freeze_date: "Frozen",
	grind: "Grind",
	grinder_id: "Grinder",
	kind: "Kind",
	machine_id: "Machine",
	model: "Model",
	name: "Name",
	notes: "Notes",
	opened_at: "Opened",
	origin: "Origin",
	process: "Process",
	pulled_at: "Pulled",
	rating: "Rating",
	retired_at: "Retired",
	roast_date: "Roast date",
	roast_level: "Roast level",
	roaster: "Roaster",
	setup_id: "Setup",
	status: "Status",
	strength: "Strength",
	temp_c: "Water",
	thaw_date: "Thawed",
	time_s: "Time",
	weight_g: "Weight",
	yield_g: "Yield",
};

/** The suffix of a field's `name` gives the kind of its value. */
export function formatFieldValue(name: FieldName, value: unknown, context: DisplayContext): string {
	if (Array.isArray(value))
		return value.map((item) => formatFieldValue(name, item, context)).join(", ") || "None";
	if (typeof value === "number") {
		if (name.endsWith("_g")) return `${formatDecimal(value)} g`;
		if (name.endsWith("_s")) return `${formatDecimal(value)} s`;
		return name.endsWith("_c") ? formatTemperature(value, context.temperatureUnit) : String(value);
	}
	if (typeof value !== "string" || value === "") return "None";
	if (name.endsWith("_id") || name.endsWith("_ids")) return context.names[value] ?? "Deleted";
	if (name.endsWith("_at")) return formatDayAndTime(value, context.today);
	return name.endsWith("_date") ? formatDayHeading(value, context.today) : value;
}

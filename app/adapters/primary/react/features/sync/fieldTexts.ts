import { formatDayAndTime, formatDayHeading } from "@/app/adapters/primary/react/format/dates";
import type { RecordNames } from "@/app/core/sync/review/review.model";
import { formatDecimal } from "@/contract/decimal";
import { formatChoice } from "@/contract/openEnum";
import type { FieldDefinition } from "@/contract/recordKind";
import { formatTemperature, type TemperatureUnit } from "@/contract/temperature";

export interface DisplayContext {
	names: RecordNames;
	today: string;
	temperatureUnit: TemperatureUnit;
}

export function formatFieldValue(field: FieldDefinition, value: unknown, context: DisplayContext): string {
	if (value === null || value === undefined || value === "") return "None";
	if (Array.isArray(value))
		return value.map((item) => formatFieldValue(field, item, context)).join(", ") || "None";
	const text = typeof value === "string" ? value : JSON.stringify(value);
	switch (field.type) {
		case "text":
			return text;
		case "choice":
			return formatChoice(field.labels, text);
		case "reference":
			return context.names[text] ?? "Deleted";
		case "timestamp":
			return formatDayAndTime(text, context.today);
		case "date":
			return formatDayHeading(text, context.today);
		case "number":
			return field.unit ? `${formatDecimal(Number(value))} ${field.unit}` : text;
		case "temperature":
			return formatTemperature(Number(value), context.temperatureUnit);
		case "boolean":
			return value ? "Yes" : "No";
		case "object":
			return field.formatValue(value);
	}
}

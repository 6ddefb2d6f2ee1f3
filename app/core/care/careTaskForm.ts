import { z } from "zod";

import { careTaskFieldsSchema } from "@/contract/careTask";
import { createDecimalInputSchema } from "@/contract/formInputs";
import { calendarDateSchema } from "@/contract/primitives";

import type { CareTask } from "./care.gateway";

const { shape } = careTaskFieldsSchema;

export const careTaskFormSchema = z.object({
	name: shape.name,
	interval_unit: shape.interval_unit,
	interval_amount: z
		.string()
		// As a decimal, "3,000" or "3.000" would be 3.
		.regex(/^[^.,]*$/, { error: "Use a whole number, with no comma or point" })
		.pipe(createDecimalInputSchema("Interval", undefined, shape.interval_amount)),
	// Saving adds a completion on this date.
	completionDate: calendarDateSchema.nullable(),
});

export type CareTaskFormValues = z.input<typeof careTaskFormSchema>;
export type CareTaskFormOutput = z.output<typeof careTaskFormSchema>;

export function buildCareTaskValues(task: CareTask | null): CareTaskFormValues {
	return {
		name: task?.name ?? "",
		interval_unit: task?.interval_unit ?? "days",
		interval_amount: task ? String(task.interval_amount) : "",
		completionDate: null,
	};
}

import { z } from "zod";

import { DIAL_NOTATION, type DialFields, dialFieldsSchema } from "@/contract/dial";
import { createDecimalInputSchema, createOptionalTextInputSchema } from "@/contract/formInputs";

import type { DialNotation } from "./dial.model";
import { formatSetting, parsePosition } from "./dialPositions";
import { inferDial } from "./inferDial";

const { shape } = dialFieldsSchema;

const dialInputsSchema = z.object({
	dial_min: createOptionalTextInputSchema(shape.dial_min.unwrap()),
	dial_max: createOptionalTextInputSchema(shape.dial_max.unwrap()),
	dial_finer: createOptionalTextInputSchema(shape.dial_finer.unwrap()),
	dial_step: createDecimalInputSchema("Smallest step", undefined, shape.dial_step),
	dial_numbers_per_turn: createDecimalInputSchema(
		"Numbers in a turn",
		undefined,
		shape.dial_numbers_per_turn,
	),
	dial_clicks_per_number: createDecimalInputSchema(
		"Clicks in a number",
		undefined,
		shape.dial_clicks_per_number,
	),
	dial_last_letter: createOptionalTextInputSchema(shape.dial_last_letter.unwrap()),
});

export type DialFormValues = z.input<typeof dialInputsSchema>;

/** A blank input becomes null, which leaves the property to be inferred from `usedSettings`. */
export function createDialFormSchema(notation: DialNotation, usedSettings: readonly string[]) {
	return dialInputsSchema.transform((fields, context) => {
		const dial = inferDial(usedSettings, { ...fields, dial_notation: notation });
		const addIssue = (name: keyof DialFormValues, message: string) =>
			context.addIssue({ code: "custom", path: [name], message });

		for (const name of ["dial_min", "dial_max"] as const) {
			const setting = fields[name];
			if (setting !== null && parsePosition(dial, setting) === null) {
				addIssue(name, `Enter a setting of this dial, written like ${DIAL_NOTATION.labels[notation]}`);
			}
		}
		if (dial.max !== null && dial.max <= dial.min) {
			addIssue("dial_max", `Highest setting must be above ${formatSetting(dial, dial.min)}`);
		} else if (dial.max !== null && dial.step > dial.max - dial.min) {
			addIssue("dial_step", "Smallest step must fit within the range");
		}
		return fields;
	});
}

export function buildDialValues(fields: DialFields): DialFormValues {
	return {
		dial_min: fields.dial_min ?? "",
		dial_max: fields.dial_max ?? "",
		dial_finer: fields.dial_finer ?? "",
		dial_step: String(fields.dial_step ?? ""),
		dial_numbers_per_turn: String(fields.dial_numbers_per_turn ?? ""),
		dial_clicks_per_number: String(fields.dial_clicks_per_number ?? ""),
		dial_last_letter: fields.dial_last_letter ?? "",
	};
}

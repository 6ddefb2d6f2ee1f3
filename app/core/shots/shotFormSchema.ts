import { z } from "zod";

import { createDecimalInputSchema, createOptionalTextInputSchema } from "@/contract/formInputs";
import { createRangeSchema } from "@/contract/primitives";
import { shotFieldsSchema } from "@/contract/shot";
import {
	convertFromCelsius,
	convertToCelsius,
	getTemperatureRange,
	type TemperatureUnit,
} from "@/contract/temperature";

import { appendDescriptors } from "./descriptors";
import type { ShotDraft } from "./shotDraft";
import { shotFormValuesSchema } from "./shotFormValues";

const { shape } = shotFieldsSchema;

export function findDescriptorsError(descriptors: string[]): string | undefined {
	return shape.descriptors.safeParse(descriptors).error?.issues[0]?.message;
}

function resolveCelsius(degrees: number | null, prefilledCelsius: number | null, unit: TemperatureUnit) {
	if (degrees === null) return null;
	// Converting the displayed value back would drift: 93.3 °C shows as 199.9 °F, which is 93.28 °C.
	const isUnchanged = prefilledCelsius !== null && convertFromCelsius(prefilledCelsius, unit) === degrees;
	return isUnchanged ? prefilledCelsius : convertToCelsius(degrees, unit);
}

/** For a value without an input, whose error the user could not correct. An invalid value becomes null. */
function createHiddenNumberSchema(fieldSchema: z.ZodType<number | null>) {
	return z
		.number()
		.nullable()
		.transform((value) => fieldSchema.catch(null).parse(value));
}

/** Validates `ShotFormValues` and outputs the shot's fields. A null `pulled_at` means the time of saving. */
export function createShotFormSchema(
	{ temperatureUnit, initialValues }: Pick<ShotDraft, "temperatureUnit" | "initialValues">,
	getCurrentTimeMs: () => number,
) {
	// An unchanged date stays valid, since a phone whose clock is ahead may have written it.
	const isValidPulledAt = (pulledAt: string | null) =>
		pulledAt === null || pulledAt === initialValues.pulled_at || Date.parse(pulledAt) <= getCurrentTimeMs();
	const temperatureSchema = createRangeSchema("Temperature", getTemperatureRange(temperatureUnit));
	return shotFormValuesSchema
		.extend({
			bag_id: z.string().nullable().pipe(shape.bag_id),
			dose_g: createDecimalInputSchema("Dose", "g", shape.dose_g),
			yield_g: createDecimalInputSchema("Yield", "g", shape.yield_g),
			time_s: createDecimalInputSchema("Time", "s", shape.time_s),
			target_yield_g: createHiddenNumberSchema(shape.target_yield_g),
			first_drip_s: createHiddenNumberSchema(shape.first_drip_s),
			grind: shape.grind,
			temperature: createDecimalInputSchema("Temperature", temperatureUnit, temperatureSchema.nullable()),
			drink: createOptionalTextInputSchema(shape.drink.unwrap()),
			tds_percent: createDecimalInputSchema("TDS", "%", shape.tds_percent.unwrap()),
			notes: createOptionalTextInputSchema(shape.notes.unwrap()),
			pulled_at: z.string().nullable().refine(isValidPulledAt, "A shot can’t be dated in the future"),
		})
		.superRefine(({ descriptors, descriptorText }, context) => {
			const message = findDescriptorsError(appendDescriptors(descriptors, descriptorText));
			if (message) context.addIssue({ code: "custom", path: ["descriptorText"], message });
		})
		.transform((values) => ({
			bag_id: values.bag_id,
			setup_id: values.setup_id,
			equipment_ids: values.equipment_ids,
			dose_g: values.dose_g,
			yield_g: values.yield_g,
			target_yield_g: values.target_yield_g,
			time_s: values.time_s,
			time_source: values.time_source,
			first_drip_s: values.first_drip_s,
			grind: values.grind,
			temp_c: resolveCelsius(values.temperature, values.prefilledCelsius, temperatureUnit),
			drink: values.drink,
			tds_percent: values.tds_percent,
			extraction: values.extraction,
			strength: values.strength,
			descriptors: appendDescriptors(values.descriptors, values.descriptorText),
			rating: values.rating,
			notes: values.notes,
			pulled_at: values.pulled_at ?? values.interruptedAt,
		}));
}

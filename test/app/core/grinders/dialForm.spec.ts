import type { DialNotation } from "@/app/core/grinders/dial.model";
import { buildDialValues, createDialFormSchema, type DialFormValues } from "@/app/core/grinders/dialForm";
import { dialFieldsSchema } from "@/contract/dial";

function parseForm(notation: DialNotation, changes: Partial<DialFormValues>) {
	const values = { ...buildDialValues(dialFieldsSchema.parse({})), ...changes };
	return createDialFormSchema(notation, []).safeParse(values);
}

it("reads a blank input as null", () => {
	expect(parseForm("number", { dial_min: " " }).data).toMatchObject({ dial_min: null, dial_step: null });
});

it("reads a step with a decimal comma", () => {
	expect(parseForm("number", { dial_step: "0,25" }).data?.dial_step).toBe(0.25);
});

it("reads a lower-case last letter", () => {
	expect(parseForm("lettered", { dial_last_letter: "w" }).data?.dial_last_letter).toBe("W");
});

it.each<[DialNotation, Partial<DialFormValues>, string]>([
	["number", { dial_min: "5", dial_max: "3" }, "Highest setting must be above 5"],
	["number", { dial_max: "3", dial_step: "5" }, "Smallest step must fit within the range"],
	["number", { dial_step: "0" }, "Smallest step must be between 0.01 and 100"],
	["number", { dial_step: "half" }, "Smallest step must be a plain number"],
	["lettered", { dial_max: "31" }, "Enter a setting of this dial, written like 7C"],
	["lettered", { dial_max: "31K", dial_last_letter: "I" }, "Enter a setting of this dial, written like 7C"],
	["dotted", { dial_clicks_per_number: "2.5" }, "Clicks in a number must be a whole number"],
])("refuses a %s dial with %j", (notation, changes, expected) => {
	expect(parseForm(notation, changes).error?.issues.map((issue) => issue.message)).toEqual([expected]);
});

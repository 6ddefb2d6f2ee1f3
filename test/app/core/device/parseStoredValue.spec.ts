import { randomUUID } from "node:crypto";

import { z } from "zod";

import { addFieldDefaults, parseStoredValue } from "@/app/core/device/parseStoredValue";

const noteSchema = z.object({ text: z.string() });

describe.each([
	{ type: "nullable", field: z.number().nullable(), expected: null },
	{ type: "string", field: z.string(), expected: "" },
	{ type: "boolean", field: z.boolean(), expected: false },
	{ type: "number", field: z.number(), expected: 0 },
	{ type: "array", field: z.array(z.string()), expected: [] },
	{ type: "object", field: noteSchema, expected: { text: "" } },
	{ type: "defaulted", field: z.boolean().default(true), expected: true },
])("a $type field", ({ field, expected }) => {
	it.each([
		{ state: "missing", json: '{"text":"kept"}' },
		{ state: "invalid", json: '{"text":"kept","field":[[]]}' },
	])("gets its fallback when it is $state", ({ json }) => {
		expect(parseStoredValue(noteSchema.extend({ field }), json)).toEqual({ text: "kept", field: expected });
	});
});

it("drops a field that the schema lacks", () => {
	expect(parseStoredValue(noteSchema, '{"text":"kept","removed":1}')).toEqual({ text: "kept" });
});

it("repairs the objects in an array", () => {
	const schema = z.array(noteSchema.extend({ count: z.number() }));
	expect(parseStoredValue(schema, '[{"text":"kept"}]')).toEqual([{ text: "kept", count: 0 }]);
});

it("repairs a nullable object", () => {
	const schema = z.object({ note: noteSchema.extend({ count: z.number() }).nullable() });
	expect(parseStoredValue(schema, '{"note":{"text":"kept"}}')).toEqual({ note: { text: "kept", count: 0 } });
});

it("drops an invalid array element", () => {
	expect(parseStoredValue(z.array(z.enum(["a", "b"])), '["a","removed","b"]')).toEqual(["a", "b"]);
});

it("returns null when a field without a fallback is missing", () => {
	const json = JSON.stringify({ otherId: randomUUID() });
	expect(parseStoredValue(z.object({ id: z.guid() }), json)).toBeNull();
});

it("takes the fallback of an enum from addFieldDefaults", () => {
	const schema = noteSchema.extend({ mode: z.enum(["manual", "automatic"]) });
	const storedSchema = addFieldDefaults(schema, { text: "", mode: "automatic" });
	expect(parseStoredValue(storedSchema, '{"text":"kept","mode":1}')).toEqual({
		text: "kept",
		mode: "automatic",
	});
});

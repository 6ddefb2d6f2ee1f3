import { FIELD_DEFAULTS, getRecordKind, TABLE_NAMES } from "@/contract/records";
import { listReferencesTo, REFERENCES_BY_CHILD } from "@/contract/references";

describe.each(TABLE_NAMES)("the kind %s", (table) => {
	it("gives a nullable field the default null, since the server reads a null column as the default", () => {
		const nullableFields = Object.entries(getRecordKind(table).schema.shape).filter(
			([, schema]) => schema.safeParse(null).success,
		);
		expect(
			nullableFields.map(([name]) => name).filter((name) => FIELD_DEFAULTS[table][name] !== null),
		).toEqual([]);
	});

	it("has a default for every field that may be omitted", () => {
		const optionalFields = Object.entries(getRecordKind(table).schema.shape).filter(
			([, schema]) => schema.safeParse(undefined).success,
		);
		expect(Object.keys(FIELD_DEFAULTS[table])).toEqual(optionalFields.map(([name]) => name));
	});

	it("is on neither side of a restriction if it cascades, since a hidden record must block nothing", () => {
		const rules = REFERENCES_BY_CHILD[table].map(({ onDelete }) => onDelete);
		const isInRestriction = rules.includes("restrict") || listReferencesTo(table, "restrict").length > 0;
		expect(rules.includes("cascade") && isInRestriction).toBe(false);
	});
});

import { defineOpenEnum } from "@/contract/openEnum";

const BURRS = defineOpenEnum("Burrs", { flat: "Flat", conical: "Conical" });

it("reads a known value as itself", () => {
	expect([BURRS.narrowValue("flat"), BURRS.formatValue("flat")]).toEqual(["flat", "Flat"]);
});

it("validates and keeps an unknown value", () => {
	expect(BURRS.schema.parse("ghost")).toBe("ghost");
});

it.each(["ghost", "constructor"])("reads the unknown value %j as other", (value) => {
	expect([BURRS.narrowValue(value), BURRS.formatValue(value)]).toEqual(["other", "Other"]);
});

it.each(["", "a\0b", "x".repeat(41), 1])("refuses %j, which no version can add", (value) => {
	expect(BURRS.schema.safeParse(value).error?.issues[0]?.message).toBe("Burrs is not a valid choice");
});

import { RECIPE_SCALES, stepMeasurement } from "@/app/core/shots/measurements";

it("steps a dose without floating-point noise", () => {
	expect(stepMeasurement("18,1", 1, RECIPE_SCALES.dose_g)).toBe("18.2");
});

it("starts a blank field at a typical value", () => {
	expect(stepMeasurement("", -1, RECIPE_SCALES.yield_g)).toBe("36");
});

it("stays within the valid range", () => {
	expect(stepMeasurement("120", 1, RECIPE_SCALES.time_s)).toBe("120");
});

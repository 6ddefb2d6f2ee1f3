import { formatCompassLabel } from "@/contract/compass";

it.each([
	[0, 0, "Balanced"],
	[-3, 2, "Under-extracted, strong"],
	[-1, -1, "Under-extracted, weak"],
	[5, 5, "Over-extracted, strong"],
	[2, -4, "Over-extracted, weak"],
	[-1, 0, "Under-extracted"],
	[1, 0, "Over-extracted"],
	[0, 1, "Strong"],
	[0, -1, "Weak"],
])("labels extraction %d and strength %d as %j", (extraction, strength, expectedLabel) => {
	expect(formatCompassLabel({ extraction, strength })).toBe(expectedLabel);
});

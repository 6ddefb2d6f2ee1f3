import { bagFormSchema, type BagFormValues, NEW_BAG_VALUES } from "@/app/core/bags/bagForm";

const VALID_VALUES = { ...NEW_BAG_VALUES, roaster: "Harbour Lane", name: "Guji Hambela", weight_g: "250" };

function listErrors(overrides: Partial<BagFormValues>) {
	const issues = bagFormSchema.safeParse({ ...VALID_VALUES, ...overrides }).error?.issues ?? [];
	return issues.map((issue) => `${issue.path.join(".")}: ${issue.message}`);
}

it("reports every missing required field at once", () => {
	expect(listErrors(NEW_BAG_VALUES)).toEqual([
		"roaster: Roaster is required",
		"name: Coffee name is required",
		"weight_g: Weight is required",
	]);
});

it("reads blank optional text as null", () => {
	expect(bagFormSchema.parse({ ...VALID_VALUES, origin: "  ", remaining_g: "" })).toMatchObject({
		origin: null,
		remaining_g: null,
	});
});

it.each([
	["226,8", 226.8],
	[" 250. ", 250],
	["340 g", 340],
])("reads the weight %j as %d", (weightText, expectedGrams) => {
	expect(bagFormSchema.parse({ ...VALID_VALUES, weight_g: weightText }).weight_g).toBe(expectedGrams);
});

it.each(["1,2,3", "1e3", "1,000", "1 kg", "-5"])(
	"rejects the weight %j instead of guessing",
	(weightText) => {
		expect(listErrors({ weight_g: weightText })).toEqual([
			expect.stringMatching(/^weight_g: Weight must be a .*number/),
		]);
	},
);

it("rejects a weight of 0 g", () => {
	expect(listErrors({ weight_g: "0" })).toEqual(["weight_g: Weight must be between 1 and 100000 g"]);
});

it("accepts more remaining than the weight", () => {
	expect(listErrors({ remaining_g: "262" })).toEqual([]);
});

it("rejects a freeze date before the roast date", () => {
	expect(listErrors({ roast_date: "2026-01-11", freeze_date: "2026-01-10" })).toEqual([
		"freeze_date: Freeze date can’t be before the roast date",
	]);
});

it("rejects a thaw date before the freeze date", () => {
	expect(listErrors({ freeze_date: "2026-01-11", thaw_date: "2026-01-10" })).toEqual([
		"thaw_date: Thaw date can’t be before the freeze date",
	]);
});

it("rejects a thaw date without a freeze date", () => {
	expect(listErrors({ thaw_date: "2026-01-10" })).toEqual(["thaw_date: A thaw date needs a freeze date"]);
});

describe("an earlier period in the freezer", () => {
	const period = { freeze_date: "2026-01-11", thaw_date: "2026-01-20" };

	it("must end before the next one starts", () => {
		expect(listErrors({ past_freezes: [period], freeze_date: "2026-01-19" })).toEqual([
			"freeze_date: Freeze date can’t be before the earlier thaw",
		]);
	});

	it("needs a thaw date", () => {
		expect(listErrors({ past_freezes: [{ ...period, thaw_date: null }] })).toEqual([
			"past_freezes.0.thaw_date: An earlier freeze needs a thaw date",
		]);
	});

	it("is removed when both its dates are cleared", () => {
		const past_freezes = [{ freeze_date: null, thaw_date: null }, period];
		expect(bagFormSchema.parse({ ...VALID_VALUES, past_freezes }).past_freezes).toEqual([period]);
	});
});

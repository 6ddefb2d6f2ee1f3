import { describeRoastDate } from "@/app/adapters/primary/react/features/bags/bagText";

it.each([
	["2027-01-07", "Roasted 7 Jan · today"],
	["2027-01-06", "Roasted 6 Jan · 1 day ago"],
	["2026-12-26", "Roasted 26 Dec · 12 days ago"],
	["2026-01-07", "Roasted 7 Jan 2026 · 365 days ago"],
	["2027-01-08", "Roasted 8 Jan"],
	[null, "No roast date"],
])("describes the roast date %s on 7 January 2027 as %j", (roast_date, expectedText) => {
	expect(
		describeRoastDate({ roast_date, freeze_date: null, thaw_date: null, past_freezes: [] }, "2027-01-07"),
	).toBe(expectedText);
});

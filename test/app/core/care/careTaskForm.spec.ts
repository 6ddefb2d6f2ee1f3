import { careTaskFormSchema } from "@/app/core/care/careTaskForm";

it.each([
	["", "Interval is required"],
	["0", "Interval must be between 1 and 1000000"],
	["3,000", "Use a whole number, with no comma or point"],
	["weekly", "Interval must be a plain number"],
])("rejects the interval %j", (interval_amount, expectedMessage) => {
	const values = { name: "Descale", interval_unit: "days", interval_amount, completionDate: null };
	expect(careTaskFormSchema.safeParse(values).error?.issues[0]?.message).toBe(expectedMessage);
});

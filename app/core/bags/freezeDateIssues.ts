import { type FrozenPeriod, listFrozenPeriods } from "@/contract/roastAge";

type FormDates = FrozenPeriod & { roast_date: string | null; past_freezes: FrozenPeriod[] };

function isBefore(date: string | null, otherDate: string | null = null): boolean {
	return date !== null && otherDate !== null && date < otherDate;
}

/** Validates the order of the bag form's dates. Each issue's `path` is that of a form field. */
export function listFreezeDateIssues(bag: FormDates) {
	const issues: { path: (string | number)[]; message: string }[] = [];
	const periods = listFrozenPeriods(bag);
	for (const [index, { freeze_date, thaw_date }] of periods.entries()) {
		const isPast = index < bag.past_freezes.length;
		const addIssue = (name: keyof FrozenPeriod, message: string) =>
			issues.push({ path: isPast ? ["past_freezes", index, name] : [name], message });

		if (isBefore(freeze_date, bag.roast_date)) {
			addIssue("freeze_date", "Freeze date can’t be before the roast date");
		} else if (isBefore(freeze_date, periods[index - 1]?.thaw_date)) {
			addIssue("freeze_date", "Freeze date can’t be before the earlier thaw");
		}
		if (thaw_date && !freeze_date) addIssue("thaw_date", "A thaw date needs a freeze date");
		if (isPast && freeze_date && !thaw_date) addIssue("thaw_date", "An earlier freeze needs a thaw date");
		if (isBefore(thaw_date, freeze_date)) addIssue("thaw_date", "Thaw date can’t be before the freeze date");
	}
	return issues;
}

import { formatShortDate } from "@/app/adapters/primary/react/features/bags/bagText";
import { getCalendarDate } from "@/app/adapters/primary/react/format/dates";
import { formatWeight } from "@/app/adapters/primary/react/format/weights";
import type { CarePreset } from "@/app/core/care/carePresets";
import type { CareStatus } from "@/app/core/care/careStatus";
import { INTERVAL_UNIT } from "@/contract/careTask";
import { formatCount } from "@/contract/counts";
import { formatInteger } from "@/contract/decimal";

function formatAmount(amount: number, unit: string): string {
	switch (INTERVAL_UNIT.narrowValue(unit)) {
		case "days":
			return formatCount(amount, "day");
		case "shots":
			return formatCount(amount, "shot");
		case "grams":
			return formatWeight(amount);
		case "other":
			return `${formatInteger(amount)} ${unit}`;
	}
}

export function formatInterval({ interval_amount, interval_unit }: CarePreset): string {
	return formatAmount(interval_amount, interval_unit);
}

/** Returns text such as "Due · 3.1 kg since 2 Nov" or "In 12 shots · done 4 Jan". */
export function describeCareStatus(status: CareStatus, today: string): string {
	const { task, elapsedAmount } = status;
	const sinceDate = getCalendarDate(status.since);
	const dateText = sinceDate === today ? "today" : formatShortDate(sinceDate, today);
	if (status.isDue) {
		const elapsedText = `${status.isLowerBound ? "at least " : ""}${formatAmount(elapsedAmount, task.interval_unit)}`;
		return `Due · ${elapsedText} ${sinceDate === today ? "today" : `since ${dateText}`}`;
	}
	if (status.isJustDone) return `Done today · next in ${formatInterval(task)}`;
	const remainingText = formatAmount(Math.ceil(task.interval_amount - elapsedAmount), task.interval_unit);
	return `In ${remainingText} · ${task.lastCompletion ? "done" : "added"} ${dateText}`;
}

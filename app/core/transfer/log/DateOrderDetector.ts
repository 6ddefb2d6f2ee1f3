import { type DateOrder, parseDateCell } from "./dateCells";

/** Infers the order of day, month and year from all the dates of one column. */
export class DateOrderDetector {
	/** The first cell in which day and month could be swapped. */
	ambiguousCell: string | null = null;
	private isYearFirstPossible = true;
	private readonly requiredOrders = new Set<DateOrder>();
	private readonly leadingYears = new Set<string>();
	private readonly trailingYears = new Set<string>();
	private firstYearFirstCell: string | null = null;

	/** True when some date is real only day first or only month first. */
	get hasRequiredOrder(): boolean {
		return this.requiredOrders.size > 0;
	}

	/** Null when no date requires an order, or when two dates require different ones. */
	get requiredOrder(): DateOrder | null {
		const [order = null] = this.requiredOrders.size === 1 ? this.requiredOrders : [];
		return order;
	}

	/** True when reading the year first gives an unreal date, or dates in more years. */
	get contradictsYearFirst(): boolean {
		return !this.isYearFirstPossible || this.leadingYears.size > this.trailingYears.size;
	}

	/** An example cell, if the dates cover fewer years when read year first: "26/02/09", "26/02/10". */
	get yearFirstCell(): string | null {
		const isLikely = this.isYearFirstPossible && this.leadingYears.size < this.trailingYears.size;
		return isLikely ? this.firstYearFirstCell : null;
	}

	addCell(cell: string): void {
		const date = parseDateCell(cell);
		if (!date) return;
		const { dayFirst, monthFirst, yearFirst } = date;
		if (monthFirst === null) this.requiredOrders.add("dayFirst");
		else if (dayFirst === null) this.requiredOrders.add("monthFirst");
		else if (dayFirst !== monthFirst) this.ambiguousCell ??= cell;

		const yearLast = dayFirst ?? monthFirst;
		if (yearFirst === null || yearLast === null) {
			this.isYearFirstPossible = false;
			return;
		}
		this.leadingYears.add(yearFirst.slice(0, 4));
		this.trailingYears.add(yearLast.slice(0, 4));
		if (yearFirst !== yearLast) this.firstYearFirstCell ??= cell;
	}
}

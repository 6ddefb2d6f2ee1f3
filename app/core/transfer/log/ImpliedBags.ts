import { differenceInDays } from "date-fns/differenceInDays";

import { type BagFields, bagFieldsSchema, ROAST_LEVELS } from "@/contract/bag";
import { idSchema } from "@/contract/primitives";

import { deriveId } from "../derivedIds";
import type { ImportBatch } from "../ImportBatch";
import { readBagDetailCells } from "./bagDetailCells";
import { type DateOrder, readCalendarDate, readDate } from "./dateCells";
import { type CellReader, type LogRow, RowError } from "./log.model";
import { readBagWeight } from "./numberCells";

const COMPLETED_AFTER_DAYS = 90;

const bagDetailsSchema = bagFieldsSchema.omit({ created_at: true });

interface ImpliedBag {
	row: LogRow;
	details: Omit<BagFields, "created_at">;
	shotTimestamps: string[];
}

/** Infers one bag for each combination of roaster, coffee and roast date in a log. */
export class ImpliedBags {
	private readonly idsByKey = new Map<string, string>();
	private readonly bagsById = new Map<string, ImpliedBag>();
	private readonly errorsById = new Map<string, RowError>();

	constructor(
		private readonly batch: ImportBatch,
		private readonly readCell: CellReader,
		private readonly roastDateOrder: DateOrder,
	) {}

	/** Throws a `RowError` when `row` describes an invalid bag. */
	resolveBagId(row: LogRow): string {
		const nameCell = this.readCell(row, "coffee");
		const { fallbackBagId, fallbacks } = this.batch.options;
		if (nameCell === "") {
			this.batch.countMissingValue("bag");
			if (fallbackBagId) return fallbackBagId;
		}
		const name = nameCell || fallbacks.coffee.trim();

		// The key holds the date as written, so that it depends on neither the time zone nor the user's answer.
		const roastDateCell = this.readCell(row, "roastDate");
		const writtenDate = readDate(roastDateCell, "dayFirst")?.date ?? roastDateCell;
		const key = [this.readCell(row, "roaster"), name, writtenDate].join("\n").toLowerCase();

		const idCell = this.readCell(row, "bagId");
		const exportedId = idCell === "" ? undefined : idSchema.safeParse(idCell).data;
		const id = exportedId ?? this.idsByKey.get(key) ?? deriveId("bag", key);
		this.idsByKey.set(key, id);
		if (!this.bagsById.has(id) && !this.errorsById.has(id)) this.addBag(id, row);
		const error = this.errorsById.get(id);
		if (error) throw error;
		return id;
	}

	/** Call it after the shots are in the batch, because they determine each bag's dates and status. */
	addBagsToBatch(): void {
		for (const { fields } of this.batch.records.shots) {
			this.bagsById.get(fields.bag_id)?.shotTimestamps.push(fields.pulled_at);
		}
		let hasCompletedBag = false;
		let hasUnreadableDetails = false;
		for (const [id, { row, details, shotTimestamps }] of this.bagsById) {
			const firstPulledAt = shotTimestamps.sort()[0];
			const lastPulledAt = shotTimestamps.at(-1);
			if (!lastPulledAt) continue;
			const isCompleted =
				differenceInDays(this.batch.context.currentTimestamp, lastPulledAt) > COMPLETED_AFTER_DAYS;
			hasCompletedBag ||= isCompleted;
			hasUnreadableDetails ||= details.notes !== null;
			const fields = {
				...details,
				status: isCompleted ? "completed" : "open",
				created_at: firstPulledAt,
				opened_at: firstPulledAt,
				completed_at: isCompleted ? lastPulledAt : null,
			};
			this.batch.addRecord({ table: "bags", id, fields, row, isImplied: true });
		}
		if (hasCompletedBag) {
			this.batch.notices.push(
				`A new bag with no shot in the last ${COMPLETED_AFTER_DAYS} days is marked completed.`,
			);
		}
		if (hasUnreadableDetails) {
			this.batch.notices.push(
				"A bag detail that Pucknote can’t read, such as a price with no currency, goes into the bag’s notes.",
			);
		}
	}

	private addBag(id: string, row: LogRow): void {
		try {
			this.bagsById.set(id, { row, details: this.readDetails(row), shotTimestamps: [] });
		} catch (error) {
			if (!(error instanceof RowError)) throw error;
			this.errorsById.set(id, error);
		}
	}

	private readDetails(row: LogRow): ImpliedBag["details"] {
		const levelCell = this.readCell(row, "roastLevel");
		const dateCell = this.readCell(row, "roastDate");
		const roastLevel = ROAST_LEVELS.find((level) => level === levelCell.toLowerCase().replace(/ roast$/, ""));
		const roastDate = readCalendarDate(dateCell, this.roastDateOrder);
		const details = readBagDetailCells((field) => this.readCell(row, field));
		const unreadValues = [
			levelCell !== "" && !roastLevel && `Roast level: ${levelCell}`,
			dateCell !== "" && !roastDate && `Roast date: ${dateCell}`,
			...details.unreadValues,
		];
		const result = bagDetailsSchema.safeParse({
			name: this.batch.applyFallback("coffee", this.readCell(row, "coffee")),
			roaster: this.batch.applyFallback("roaster", this.readCell(row, "roaster")),
			weight_g: readBagWeight(this.batch.applyFallback("bagWeight", this.readCell(row, "bagWeight"))),
			origin: this.readCell(row, "origin") || null,
			process: this.readCell(row, "process") || null,
			...details.fields,
			roast_level: roastLevel,
			roast_date: roastDate,
			notes: unreadValues.filter(Boolean).join("\n") || null,
		});
		if (!result.success) throw new RowError(result.error.issues[0]?.message);
		return result.data;
	}
}

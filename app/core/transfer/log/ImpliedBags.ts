import { differenceInDays } from "date-fns/differenceInDays";

import { idSchema } from "@/contract/primitives";

import { deriveId } from "../derivedIds";
import type { ImportBatch } from "../ImportBatch";
import type { ProgressTracker } from "../ProgressTracker";
import { readDate } from "./dateCells";
import type { CellReader, LogRow } from "./log.model";
import { memoizeByCell } from "./memoizeByCell";
import { listOptionalValueNotices, type OptionalValues } from "./OptionalValues";
import { BAG_CELL_FIELDS, type BagCells, type BagConventions, readBagFields } from "./readBagFields";

const COMPLETED_AFTER_DAYS = 90;

interface ImpliedBag {
	row: LogRow;
	/** Each field's first value among the bag's rows. */
	cells: BagCells;
	shotTimestamps: string[];
}

/** Infers one bag for each combination of roaster, coffee and roast date in a log. */
export class ImpliedBags {
	private readonly idsByKey = new Map<string, string>();
	private readonly bagsById = new Map<string, ImpliedBag>();
	private readonly readWrittenDate = memoizeByCell(
		(cell: string) => readDate(cell, "dayFirst")?.date ?? cell,
	);

	constructor(
		private readonly batch: ImportBatch,
		private readonly readCell: CellReader,
		private readonly conventions: BagConventions,
	) {}

	resolveBagId(row: LogRow): string {
		const nameCell = this.readCell(row, "coffee");
		const { fallbackBagId, fallbacks } = this.batch.options;
		if (nameCell === "") {
			this.batch.countMissingValue("bag");
			if (fallbackBagId) return fallbackBagId;
		}
		const name = nameCell || fallbacks.coffee.trim();

		// The key holds the date as written, so that it depends on neither the time zone nor the user's answer.
		const writtenDate = this.readWrittenDate(this.readCell(row, "roastDate"));
		const key = [this.readCell(row, "roaster"), name, writtenDate].join("\n").toLowerCase();

		const idCell = this.readCell(row, "bagId");
		const exportedId = idCell === "" ? undefined : idSchema.safeParse(idCell).data;
		const id = exportedId ?? this.idsByKey.get(key) ?? this.deriveBagId(key);
		this.idsByKey.set(key, id);

		const bag: ImpliedBag = this.bagsById.get(id) ?? { row, cells: {}, shotTimestamps: [] };
		for (const field of BAG_CELL_FIELDS) bag.cells[field] ||= this.readCell(row, field);
		bag.cells.notes ||= row.bagNotes;
		this.bagsById.set(id, bag);
		return id;
	}

	/** A name with composed accents and one with decomposed accents share the id of whichever comes first. */
	private deriveBagId(key: string): string {
		const composedKey = key.normalize();
		const id = this.idsByKey.get(composedKey) ?? deriveId("bag", key);
		this.idsByKey.set(composedKey, id);
		return id;
	}

	/** Call it after the shots are in the batch, because they determine each bag's dates and status. */
	async addBagsToBatch(progress: ProgressTracker): Promise<void> {
		for (const { fields } of this.batch.records.shots) {
			this.bagsById.get(fields.bag_id)?.shotTimestamps.push(fields.pulled_at);
		}
		const importedValues: OptionalValues[] = [];
		let hasCompletedBag = false;
		await progress.processItems(
			"Reading bags",
			[...this.bagsById],
			([id, { row, cells, shotTimestamps }]) => {
				// Read even without shots, so that the preview asks for every missing value at once.
				const details = readBagFields(cells, this.conventions, this.batch);
				const firstPulledAt = shotTimestamps.sort()[0];
				const lastPulledAt = shotTimestamps.at(-1);
				if (!lastPulledAt) return;
				const isCompleted =
					differenceInDays(this.batch.context.currentTimestamp, lastPulledAt) > COMPLETED_AFTER_DAYS;
				hasCompletedBag ||= isCompleted;
				const fields = {
					...details.fields,
					status: isCompleted ? "completed" : "open",
					created_at: firstPulledAt,
					opened_at: firstPulledAt,
					completed_at: isCompleted ? lastPulledAt : null,
				};
				this.batch.addRecord({ table: "bags", id, fields, row, isImplied: true });
				importedValues.push(details.values);
			},
		);
		if (hasCompletedBag) {
			this.batch.notices.push(
				`A new bag with no shot in the last ${COMPLETED_AFTER_DAYS} days is marked completed.`,
			);
		}
		this.batch.notices.push(...listOptionalValueNotices(importedValues, "bag"));
	}
}

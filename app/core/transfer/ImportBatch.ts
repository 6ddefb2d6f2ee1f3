import type { Equipment, Setup } from "@/app/core/equipment/equipment.gateway";
import type { JournalScope } from "@/app/core/journal/journal.model";
import {
	FIELD_SCHEMAS,
	type FieldsByTable,
	mapTables,
	type RecordFields,
	type RecordKey,
	type TableName,
} from "@/contract/records";
import { formatAttachmentKey } from "@/contract/attachments";
import { encodeWeightCurve, type WeightCurve } from "@/contract/weightCurve";

import type { SourceFile } from "./files/sourceFile";
import type {
	BrewMethod,
	FallbackName,
	ImportOptions,
	ImportRecord,
	RejectedRow,
	SourceRow,
} from "./import.model";
import type { DateOrder } from "./log/dateCells";
import type { LogField } from "./log/logColumns";

interface ImportContext {
	scope: JournalScope;
	currentTimestamp: string;
	existingEquipment: Equipment[];
	existingSetups: Setup[];
	/** Returns those of `ids` that the journal stores, live or deleted. */
	findStoredIds(table: TableName, ids: string[]): Promise<Set<string>>;
}

interface RecordCandidate<Table extends TableName> {
	table: Table;
	id: string;
	fields: Partial<Record<keyof FieldsByTable[Table], unknown>>;
	/** Kept as they are, without validation. */
	unknownFields?: RecordFields;
	row: SourceRow;
	isImplied?: boolean;
}

/** The common shape that every reader fills: valid records, rejected rows and what to tell or ask the user. */
export class ImportBatch {
	readonly records: { [Table in TableName]: ImportRecord<Table>[] } = mapTables(() => []);
	readonly rejectedRows: RejectedRow[] = [];
	/** By `formatAttachmentKey`. */
	readonly attachmentFiles = new Map<string, SourceFile>();
	/** Sentences for the user about what was converted or is not imported. */
	readonly notices: string[] = [];
	/** How many rows or bags lack each value. */
	readonly missingCounts: Partial<Record<FallbackName | "bag", number>> = {};
	/** The methods that the source does not classify as espresso or not. */
	readonly methodsById = new Map<string, BrewMethod>();
	/** The fields that `options.isFillDownEnabled` affects. */
	readonly fillableFields = new Set<LogField>();
	/** An example date and its possible orders, when the source does not determine the order. */
	ambiguousDate: { cell: string; orders: DateOrder[] } | null = null;
	/** The rating scale in use, when the source has ratings and does not state their scale. */
	assumedRatingScale: number | null = null;

	constructor(
		readonly options: ImportOptions,
		readonly context: ImportContext,
	) {}

	get needsDateOrder(): boolean {
		return this.ambiguousDate !== null && this.options.dateOrder === null;
	}

	/** Returns the validated fields, or null after rejecting the row. */
	addRecord<Table extends TableName>(candidate: RecordCandidate<Table>): FieldsByTable[Table] | null {
		const { table, id, row, isImplied = false } = candidate;
		const result = FIELD_SCHEMAS[table].safeParse(candidate.fields);
		if (!result.success) {
			const messages = new Set(result.error.issues.map((issue) => issue.message));
			this.rejectRow({ table, id }, row, [...messages].join(". "));
			return null;
		}
		this.records[table].push({
			table,
			id,
			fields: Object.assign(result.data, candidate.unknownFields),
			row,
			isImplied,
		});
		return result.data;
	}

	addCurve(shotId: string, curve: WeightCurve): void {
		const name = formatAttachmentKey({ table: "shots", id: shotId, slot: "curve" });
		const bytes = encodeWeightCurve(curve);
		this.attachmentFiles.set(name, { name, byteCount: bytes.length, readContent: async () => bytes });
	}

	rejectRow({ table, id }: RecordKey, row: SourceRow, reason: string): void {
		this.rejectedRows.push({ table, id, row, reason });
	}

	countMissingValue(name: FallbackName | "bag"): void {
		this.missingCounts[name] = (this.missingCounts[name] ?? 0) + 1;
	}

	/** Returns `text`, or the user's fallback when it is empty. */
	applyFallback(name: FallbackName, text: string): string {
		if (text !== "") return text;
		this.countMissingValue(name);
		return this.options.fallbacks[name].trim();
	}
}

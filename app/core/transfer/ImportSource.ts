import type { ImportFormat, ImportOptions } from "./import.model";
import type { ImportBatch } from "./ImportBatch";
import type { ProgressTracker } from "./ProgressTracker";

/** Parsed files of one format. */
export interface ImportSource {
	format: ImportFormat;
	/** The header of each of `SourceRow.cells`. */
	headers: string[];
	/** An example value for each header. Present only where the user can correct `ImportOptions.columns`. */
	columnExamples?: string[];
	defaultOptions: ImportOptions;
	readRecords(batch: ImportBatch, progress: ProgressTracker): Promise<void>;
}

import { lightFormat } from "date-fns/lightFormat";

import type { AppThunk } from "@/app/store/types";
import { formatCount } from "@/contract/counts";

import type { ImportSource } from "../ImportSource";
import { ProgressTracker, type TaskOptions } from "../ProgressTracker";
import { openImportSource } from "../readers/openImportSource";

export interface PickedSource extends ImportSource {
	/** The file's name, or the number of files. */
	title: string;
}

/** Resolves to null when the user cancels the picker. */
export function pickImportSource(task?: TaskOptions): AppThunk<Promise<PickedSource | null>> {
	return async (_dispatch, _getState, { documents, clock }) => {
		const files = await documents.pickFiles();
		const [firstFile] = files;
		if (!firstFile) return null;
		const today = lightFormat(clock.getTime(), "yyyy-MM-dd");
		const source = await openImportSource(files, today, new ProgressTracker(clock, task));
		return { ...source, title: files.length === 1 ? firstFile.name : formatCount(files.length, "file") };
	};
}

/** A source reads photos from the picked files on demand, so call this only once it is no longer needed. */
export function releasePickedFiles(): AppThunk {
	return (_dispatch, _getState, { documents }) => documents.deletePickedFiles();
}

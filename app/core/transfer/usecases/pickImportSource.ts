import { lightFormat } from "date-fns/lightFormat";

import type { AppThunk } from "@/app/store/types";

import type { ImportSource } from "../ImportSource";
import { ProgressTracker, type TaskOptions } from "../ProgressTracker";
import { openImportSource } from "../readers/openImportSource";

export interface PickedSource extends ImportSource {
	fileNames: string[];
}

/** Resolves to null when the user cancels the picker. */
export function pickImportSource(task?: TaskOptions): AppThunk<Promise<PickedSource | null>> {
	return async (_dispatch, _getState, { documents, clock }) => {
		const files = await documents.pickFiles();
		if (files.length === 0) return null;
		const today = lightFormat(clock.getTime(), "yyyy-MM-dd");
		const source = await openImportSource(files, today, new ProgressTracker(clock, task));
		return { ...source, fileNames: files.map((file) => file.name) };
	};
}

/** A source reads photos from the picked files on demand, so call this only once it is no longer needed. */
export function releasePickedFiles(): AppThunk {
	return (_dispatch, _getState, { documents }) => documents.deletePickedFiles();
}

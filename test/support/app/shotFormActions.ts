import { readShotDrafts } from "@/app/core/shots/readShotDrafts";
import type { ShotDraft } from "@/app/core/shots/shotDraft";
import type { ShotFormValues } from "@/app/core/shots/shotFormValues";
import { openShotForm, type ShotFormRequest } from "@/app/core/shots/usecases/openShotForm";

import type { TestApp } from "./startTestApp";

export const VALID_RECIPE_VALUES = { dose_g: "18", yield_g: "36", time_s: "28", grind: "12" };
export const PHOTO_BYTES = new Uint8Array([0xff, 0xd8, 0xff]);

export async function openDraft(app: TestApp, request: ShotFormRequest = {}): Promise<ShotDraft> {
	return (await app.store.dispatch(openShotForm(request)))!.draft;
}

export function editDraft(draft: ShotDraft, changes: Partial<ShotFormValues>): ShotDraft {
	return { ...draft, values: { ...draft.values, ...changes } };
}

export function listDrafts(app: TestApp) {
	return readShotDrafts(app.gateways, app.scope);
}

export function findShot(app: TestApp, shotId: string) {
	return app.gateways.shots.findShot(app.scope, shotId);
}

/** Returns the URI of a file such as the picker creates. */
export function createTemporaryPhoto(app: TestApp): string {
	const uri = "file:///cache/picked.jpg";
	app.device.attachmentFiles.files.set(uri, PHOTO_BYTES);
	return uri;
}

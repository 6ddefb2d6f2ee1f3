import sharp from "sharp";

import { bagQueries } from "@/app/core/bags/bags.queries";
import { equipmentQueries } from "@/app/core/equipment/equipment.queries";
import { listShots } from "@/test/support/app/journalActions";
import type { TestApp } from "@/test/support/app/startTestApp";
import { readPhotoBytes } from "@/test/support/transfer/transferActions";

/** Options for a query that reads the database again. */
export const UNCACHED = { forceRefetch: true };

function sortById<Item extends { id: string }>(items: Item[]): Item[] {
	return [...items].sort((left, right) => left.id.localeCompare(right.id));
}

/** The records that the lists show, in the layout of `expectedJournal.json`. */
export async function readJournal(app: TestApp) {
	const { dispatch } = app.store;
	const { listEquipment, listSetups } = equipmentQueries.endpoints;
	const { pages } = await dispatch(bagQueries.endpoints.listBags.initiate({}, UNCACHED)).unwrap();
	return {
		equipment: sortById(await dispatch(listEquipment.initiate(undefined, UNCACHED)).unwrap()),
		setups: sortById(await dispatch(listSetups.initiate(undefined, UNCACHED)).unwrap()),
		bags: sortById(pages.flatMap(({ items }) => items)),
		shots: sortById(await listShots(app)),
	};
}

export async function readRemainingGrams(app: TestApp): Promise<Record<string, number>> {
	const { bags } = await readJournal(app);
	return Object.fromEntries(bags.map(({ name, remainingGrams }) => [name, remainingGrams]));
}

export async function readImageWidth(jpeg: Uint8Array | null): Promise<number | null> {
	return jpeg && (await sharp(jpeg).metadata()).width;
}

/** The width of each photo file on the device, by shot id. */
export async function readPhotoWidths(app: TestApp) {
	const widthsByShotId: Record<string, number | null> = {};
	for (const { id, photo } of await listShots(app)) {
		if (photo) widthsByShotId[id] = await readImageWidth(await readPhotoBytes(app, id));
	}
	return widthsByShotId;
}

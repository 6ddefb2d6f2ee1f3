import type { TableName } from "@/contract/records";

import { addRecord, addShot } from "../app/journalActions";
import type { TestApp } from "../app/startTestApp";

// The casts are needed because the kinds of `testKinds.ts` exist only at run time.
export const JARS = "jars" as TableName;
export const LABELS = "labels" as TableName;

export function addJar(app: TestApp, bagId: string) {
	return addRecord(app, JARS, { parent_id: bagId } as never);
}

export function addLabel(app: TestApp, jarId: string) {
	return addRecord(app, LABELS, { parent_id: jarId } as never);
}

export function addShotFromJar(app: TestApp, bagId: string, jarId: string) {
	return addShot(app, bagId, { jar_id: jarId } as never);
}

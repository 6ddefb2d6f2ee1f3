import { buildAttachmentRoute } from "@/contract/api/attachments";
import { type ShotFields, shotFieldsSchema } from "@/contract/shot";
import { buildWeightCurve, type WeightCurve } from "@/contract/weightCurve";

import type { Account } from "../backend/account";
import type { SeedRecord } from "./records";

const DRIP_SECONDS = 3;
const DRIP_FRACTION = 0.025;

export type Pour = Pick<ShotFields, "yield_g" | "time_s"> & { first_drip_s: number };

/** The weight in the cup: the flow rises as the puck erodes, and the spout drips after the pump has stopped. */
export function computePouredGrams({ yield_g, time_s, first_drip_s }: Pour, timeSeconds: number): number {
	if (timeSeconds > time_s) return yield_g * (1 - DRIP_FRACTION * Math.exp((time_s - timeSeconds) / 0.6));
	const fraction = Math.max(timeSeconds - first_drip_s, 0) / (time_s - first_drip_s);
	return yield_g * (1 - DRIP_FRACTION) * fraction ** 1.3;
}

export function buildSampleCurve(pour: Pour): WeightCurve {
	const times = Array.from({ length: (pour.time_s + DRIP_SECONDS) * 5 + 1 }, (_value, index) => index / 5);
	return buildWeightCurve(
		times.map((timeSeconds) => ({ timeSeconds, grams: computePouredGrams(pour, timeSeconds) })),
	)!;
}

/** Uploads a curve for each shot of `records` that has a `first_drip_s`. */
export async function uploadSampleCurves(account: Account, records: SeedRecord[]): Promise<void> {
	for (const { table, id, fields } of records) {
		if (!("first_drip_s" in fields) || typeof fields.first_drip_s !== "number") continue;
		const curve = buildSampleCurve({ ...shotFieldsSchema.parse(fields), first_drip_s: fields.first_drip_s });
		await account.sendRequest("PUT", buildAttachmentRoute({ table, id, slot: "curve" }), curve);
	}
}

import { formatRecordKey } from "@/contract/records";

import type { PlanContext, SheetShot } from "./plan.model";

/** Gives a new shot its row's `standaloneShotId`, if the journal has that shot and no other row matches it. */
export async function matchStandaloneShots(
	shots: SheetShot[],
	{ findStoredStates }: PlanContext,
): Promise<SheetShot[]> {
	const keys = shots.flatMap(({ table, id, row: { standaloneShotId } }) =>
		standaloneShotId
			? [
					{ table, id },
					{ table, id: standaloneShotId },
				]
			: [],
	);
	if (keys.length === 0) return shots;
	const states = await findStoredStates(keys);
	const isStored = (id: string) => states.has(formatRecordKey({ table: "shots", id }));
	const matchedIds = new Set(shots.map(({ id }) => id));
	return shots.map((shot) => {
		const id = shot.row.standaloneShotId;
		if (!id || !isStored(id) || isStored(shot.id) || matchedIds.has(id)) return shot;
		matchedIds.add(id);
		return { ...shot, id };
	});
}

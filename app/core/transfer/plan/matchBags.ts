import { group, max, rollup, sort } from "d3-array";
import { endOfDay } from "date-fns/endOfDay";
import { parseISO } from "date-fns/parseISO";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";

import type { RecordView } from "@/app/core/journal/journal.model";
import type { BagFields } from "@/contract/bag";

import { DEFAULT_IMPORT_OPTIONS } from "../import.model";
import type { ProgressTracker } from "../ProgressTracker";
import { type BatchRecords, STEP_LABEL } from "./plan.model";

/** How long before it was entered a bag without a roast date may have been in use. */
const MAX_BACKDATED_DAYS = 90;

export function normalizeName(name: string): string {
	return name.normalize().trim().replace(/\s+/g, " ").toLowerCase();
}

/** A roaster or roast date that either bag lacks is no difference. */
function isSameRoast(left: BagFields, right: BagFields): boolean {
	if (left.roast_date && right.roast_date && left.roast_date !== right.roast_date) return false;
	const isRoasterUnknown = [left.roaster, right.roaster].includes(DEFAULT_IMPORT_OPTIONS.fallbacks.roaster);
	return isRoasterUnknown || normalizeName(left.roaster) === normalizeName(right.roaster);
}

function buildCandidate(bag: RecordView<"bags">) {
	const openedDay = startOfDay(bag.opened_at ?? bag.created_at);
	const earliestDay = bag.roast_date ? parseISO(bag.roast_date) : subDays(openedDay, MAX_BACKDATED_DAYS);
	return {
		bag,
		earliestMs: earliestDay.getTime(),
		openedMs: bag.status === "unopened" ? Infinity : openedDay.getTime(),
		latestMs: bag.completed_at ? endOfDay(bag.completed_at).getTime() : Infinity,
	};
}

/** `candidates` are in the order of opening. Prefers `ownId`, then the bag opened last before `pulledAt`. */
function chooseBagId(candidates: ReturnType<typeof buildCandidate>[], ownId: string, pulledAt: string) {
	const pulledMs = Date.parse(pulledAt);
	const available = candidates.filter(
		({ earliestMs, latestMs }) => earliestMs <= pulledMs && pulledMs <= latestMs,
	);
	const choice =
		available.find(({ bag }) => bag.id === ownId) ??
		available.findLast(({ openedMs }) => openedMs <= pulledMs) ??
		available[0];
	return choice?.bag.id ?? ownId;
}

/** Moves each shot of an implied bag to the journal's bag of that coffee, if it had one on that day. */
export async function matchBags(
	{ bags, shots }: BatchRecords,
	journalBags: RecordView<"bags">[],
	progress: ProgressTracker,
): Promise<Pick<BatchRecords, "bags" | "shots">> {
	const candidates = sort(journalBags.map(buildCandidate), ({ openedMs }) => openedMs);
	const candidatesByName = group(candidates, ({ bag }) => normalizeName(bag.name));
	const candidatesByBagId = new Map<string, typeof candidates>();
	const impliedBags = bags.filter((bag) => bag.isImplied);
	await progress.processItems(STEP_LABEL, impliedBags, ({ id, fields }) => {
		const sameNameCandidates = candidatesByName.get(normalizeName(fields.name)) ?? [];
		candidatesByBagId.set(
			id,
			sameNameCandidates.filter(({ bag }) => isSameRoast(bag, fields)),
		);
	});

	const replacedBagIds = new Set<string>();
	const matchedShots = await progress.mapItems(STEP_LABEL, shots, (shot) => {
		const { bag_id: ownId, pulled_at } = shot.fields;
		const bag_id = chooseBagId(candidatesByBagId.get(ownId) ?? [], ownId, pulled_at);
		if (bag_id !== ownId) replacedBagIds.add(ownId);
		return bag_id === ownId ? shot : { ...shot, fields: { ...shot.fields, bag_id } };
	});

	// The shots that remain in a replaced bag are from another bag of that coffee, which must not be open too.
	const lastPulledAtByBagId = rollup(
		matchedShots,
		(bagShots) => max(bagShots, (shot) => shot.fields.pulled_at),
		(shot) => shot.fields.bag_id,
	);
	const matchedBags = bags.map((bag) => {
		const completed_at = replacedBagIds.has(bag.id) && lastPulledAtByBagId.get(bag.id);
		return completed_at
			? { ...bag, fields: { ...bag.fields, status: "completed" as const, completed_at } }
			: bag;
	});
	return { bags: matchedBags, shots: matchedShots };
}

import type { Shot } from "@/app/core/shots/shots.gateway";

/** During a long first sync, a shot can arrive before its bag. */
export function getBagName(shot: Pick<Shot, "bagName">): string {
	return shot.bagName ?? "Bag not synced yet";
}

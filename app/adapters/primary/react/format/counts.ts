import { formatInteger } from "@/contract/decimal";

/** Returns "1 shot" or "1,200 shots". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
	return `${formatInteger(count)} ${count === 1 ? noun : `${noun}s`}`;
}

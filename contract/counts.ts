import { formatInteger } from "./decimal";

/** Returns "1 shot" or "1,200 shots". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
	return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

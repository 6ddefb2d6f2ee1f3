/** Both axes run from -COMPASS_EXTENT to +COMPASS_EXTENT in whole steps. */
export const COMPASS_EXTENT = 5;

export interface CompassPoint {
	/** The x axis: negative is under-extracted, positive is over-extracted. */
	extraction: number;
	/** The y axis: negative is weak, positive is strong. */
	strength: number;
}

export const EMPTY_COMPASS = { extraction: null, strength: null };

/** Returns null when the shot has no compass reading. */
export function getCompassPoint(shot: {
	extraction: number | null;
	strength: number | null;
}): CompassPoint | null {
	const { extraction, strength } = shot;
	return extraction === null || strength === null ? null : { extraction, strength };
}

export function formatCompassLabel({ extraction, strength }: CompassPoint): string {
	if (extraction === 0 && strength === 0) return "Balanced";
	if (extraction === 0) return strength > 0 ? "Strong" : "Weak";
	const extractionLabel = extraction < 0 ? "Under-extracted" : "Over-extracted";
	if (strength === 0) return extractionLabel;
	return `${extractionLabel}, ${strength > 0 ? "strong" : "weak"}`;
}

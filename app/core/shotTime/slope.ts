import type { FinerDirection } from "@/app/core/grinders/dial.model";

import type { Slope } from "./shotTime.model";
import type { Gaussian } from "./statistics";

/** An ordinary adjustment changes the time by about 15%, give or take a factor of 2.5. */
const ADJUSTMENT_EFFECT = { median: 0.15, logDeviation: Math.log(2.5) };
const LOWER_IS_FINER_PROBABILITY = 0.9;
const KNOWN_DIRECTION_PROBABILITY = 0.99;
/** The prior is evaluated from -4 to +4 standard deviations. */
const GRID_SCORES = Array.from({ length: 129 }, (_, index) => index / 16 - 4);

/** The posterior among slopes with the sign of `medianSlope`, and the logarithm of its total weight. */
function integratePosterior(evidence: Gaussian, medianSlope: number) {
	const points = GRID_SCORES.map((score) => {
		const slope = medianSlope * Math.exp(score * ADJUSTMENT_EFFECT.logDeviation);
		return { slope, logWeight: -(score ** 2 + (slope - evidence.mean) ** 2 / evidence.variance) / 2 };
	});
	const maxLogWeight = Math.max(...points.map(({ logWeight }) => logWeight));
	const sumPowers = (power: number) =>
		points.reduce(
			(sum, { slope, logWeight }) => sum + Math.exp(logWeight - maxLogWeight) * slope ** power,
			0,
		);
	const totalWeight = sumPowers(0);
	const mean = sumPowers(1) / totalWeight;
	return {
		slope: { mean, variance: Math.max(0, sumPowers(2) / totalWeight - mean ** 2) },
		logWeight: maxLogWeight + Math.log(totalWeight),
	};
}

/**
 * Combines what the shots say about the slope with a log-normal prior for each direction, and returns the
 * posterior in the likelier direction. A Gaussian prior would allow a dial that does nothing.
 */
export function estimateSlope(
	evidence: Gaussian,
	adjustmentSize: number,
	finer: FinerDirection | null,
): Slope {
	const medianSlope = ADJUSTMENT_EFFECT.median / adjustmentSize;
	const posteriors = {
		lower: integratePosterior(evidence, -medianSlope),
		higher: integratePosterior(evidence, medianSlope),
	};
	if (finer) return { ...posteriors[finer].slope, isDirectionKnown: true };

	const logOdds =
		computeLogOdds(LOWER_IS_FINER_PROBABILITY) + posteriors.lower.logWeight - posteriors.higher.logWeight;
	return {
		...posteriors[logOdds >= 0 ? "lower" : "higher"].slope,
		isDirectionKnown: Math.abs(logOdds) >= computeLogOdds(KNOWN_DIRECTION_PROBABILITY),
	};
}

function computeLogOdds(probability: number): number {
	return Math.log(probability / (1 - probability));
}

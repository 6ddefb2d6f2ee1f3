import type { Gaussian } from "./statistics";

/** One unknown of a filter. `covariances` has an entry for each state, in the order of their creation. */
export interface State {
	readonly index: number;
	mean: number;
	readonly covariances: number[];
}

/** A weighted sum of states. */
export type Terms = readonly { state: State; weight: number }[];

/** Bayesian linear regression, one observation at a time, with coefficients that may drift in between. */
export class KalmanFilter {
	private readonly states: State[] = [];

	/** Adds an unknown that is independent of the others. */
	addState({ mean, variance }: Gaussian): State {
		for (const state of this.states) state.covariances.push(0);
		const state = { index: this.states.length, mean, covariances: [...this.states.map(() => 0), variance] };
		this.states.push(state);
		return state;
	}

	addDrift({ index, covariances }: State, variance: number): void {
		covariances[index] = (covariances[index] ?? 0) + variance;
	}

	estimateSum(terms: Terms): Gaussian {
		const sum = { mean: 0, variance: 0 };
		for (const { state, weight } of terms) {
			sum.mean += weight * state.mean;
			sum.variance += weight * computeCovariance(state, terms);
		}
		return sum;
	}

	/** Learns from a measurement of the sum of `terms`. */
	observeSum(terms: Terms, measurement: Gaussian): void {
		const { mean, variance } = this.estimateSum(terms);
		const gain = variance / (variance + measurement.variance);
		this.reviseSum(terms, { mean: mean + gain * (measurement.mean - mean), variance: (1 - gain) * variance });
	}

	/** Gives the sum of `terms` the distribution `posterior`. Each state follows by its covariance with the sum. */
	reviseSum(terms: Terms, posterior: Gaussian): void {
		const prior = this.estimateSum(terms);
		const gains = this.states.map((state) => computeCovariance(state, terms) / prior.variance);
		for (const state of this.states) {
			const { index, covariances } = state;
			const gain = gains[index] ?? 0;
			const rowFactor = gain * (posterior.variance - prior.variance);
			state.mean += gain * (posterior.mean - prior.mean);
			for (let column = 0; column < gains.length; column++) {
				covariances[column] = (covariances[column] ?? 0) + rowFactor * (gains[column] ?? 0);
			}
		}
	}
}

function computeCovariance({ covariances }: State, terms: Terms): number {
	let sum = 0;
	for (const { state, weight } of terms) sum += weight * (covariances[state.index] ?? 0);
	return sum;
}

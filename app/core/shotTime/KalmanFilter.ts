import type { Gaussian } from "./statistics";

/** One unknown of a filter. `covariances` has an entry for each state, in the order of their creation. */
export interface State {
	readonly index: number;
	mean: number;
	readonly covariances: number[];
}

/** A weighted sum of states. */
export type Terms = readonly { state: State; weight: number }[];

/** The estimate of `Terms`, and its covariance with each state. It is valid until the filter next changes. */
interface Sum extends Gaussian {
	readonly covariances: number[];
}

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

	estimateState({ index, mean, covariances }: State): Gaussian {
		return { mean, variance: covariances[index] ?? 0 };
	}

	estimateSum(terms: Terms): Sum {
		const covariances = new Array<number>(this.states.length).fill(0);
		for (const { state, weight } of terms) addScaledVector(covariances, state.covariances, weight);
		const sum = { mean: 0, variance: 0, covariances };
		for (const { state, weight } of terms) {
			sum.mean += weight * state.mean;
			sum.variance += weight * (covariances[state.index] ?? 0);
		}
		return sum;
	}

	/** Learns from a measurement of a sum. */
	observeSum(prior: Sum, measurement: Gaussian): void {
		const { mean, variance } = prior;
		const gain = variance / (variance + measurement.variance);
		this.reviseSum(prior, { mean: mean + gain * (measurement.mean - mean), variance: (1 - gain) * variance });
	}

	/** Gives a sum the distribution `posterior`. Each state follows by its covariance with the sum. */
	reviseSum(prior: Sum, posterior: Gaussian): void {
		const gains = prior.covariances.map((covariance) => covariance / prior.variance);
		for (const state of this.states) {
			const gain = gains[state.index] ?? 0;
			state.mean += gain * (posterior.mean - prior.mean);
			addScaledVector(state.covariances, gains, gain * (posterior.variance - prior.variance));
		}
	}
}

function addScaledVector(target: number[], vector: readonly number[], factor: number): void {
	for (let index = 0; index < target.length; index++) target[index]! += factor * vector[index]!;
}

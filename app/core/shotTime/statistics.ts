export interface Gaussian {
	mean: number;
	variance: number;
}

/** The nearest-rank quantile, which is one of `values`. Undefined if there are none. */
export function findQuantile(values: readonly number[], fraction: number): number | undefined {
	return [...values].sort((first, second) => first - second)[Math.ceil(fraction * values.length) - 1];
}

export function findMedian(values: readonly number[]): number | undefined {
	return findQuantile(values, 0.5);
}

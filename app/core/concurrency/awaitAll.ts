/** As `Promise.all`, but it rejects only once every promise has settled, so no work outlives the caller. */
export async function awaitAll<Promises extends readonly unknown[] | []>(promises: Promises) {
	await Promise.allSettled(promises);
	return Promise.all(promises);
}

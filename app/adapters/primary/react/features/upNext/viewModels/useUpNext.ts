import { upNextQueries } from "@/app/core/upNext/upNext.queries";

/** `upNext` is undefined until the first result, and keeps the previous bag while another one loads. */
export function useUpNext(chosenBagId: string | null) {
	const { data: upNext, isError, refetch } = upNextQueries.useFindUpNextQuery(chosenBagId);
	return { upNext, isError, refetch };
}

/** True until the first result or error. A refetch does not re-render the caller. */
export function useIsUpNextPending(chosenBagId: string | null): boolean {
	const { isPending } = upNextQueries.useFindUpNextQuery(chosenBagId, {
		selectFromResult: ({ data, error }) => ({ isPending: data === undefined && error === undefined }),
	});
	return isPending;
}

import { upNextQueries } from "@/app/core/upNext/upNext.queries";

/** `upNext` is undefined until the first result, and keeps the previous bag while another one loads. */
export function useUpNext(chosenBagId: string | null) {
	const { data: upNext, isError, refetch } = upNextQueries.useFindUpNextQuery(chosenBagId);
	return { upNext, isError, refetch };
}

import { shallowEqual } from "react-redux";

import { useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { shotQueries } from "@/app/core/shots/shots.queries";
import { selectAuthorName } from "@/app/core/team/author.selector";

/** One option for each author of the journal's shots. */
export function useAuthorOptions() {
	const { data: authorIds = [] } = shotQueries.useListAuthorIdsQuery();
	const names = useAppSelector((state) => authorIds.map((id) => selectAuthorName(state, id)), shallowEqual);
	return authorIds
		.map((authorId, index) => ({ value: authorId, title: `By ${names[index]}` }))
		.sort((left, right) => left.title.localeCompare(right.title));
}

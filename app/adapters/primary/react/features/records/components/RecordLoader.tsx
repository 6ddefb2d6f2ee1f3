import { type ReactNode, useState } from "react";

import { LoadingState } from "@/app/adapters/primary/react/ui/LoadingState";
import { QueryState } from "@/app/adapters/primary/react/ui/QueryState";
import { StackScreen } from "@/app/adapters/primary/react/ui/StackScreen";

import { DeletedRecordState } from "./DeletedRecordState";

interface RecordLoaderProps<Item> {
	noun: string;
	/** `data` is undefined while the record loads, and null when it is deleted. */
	query: { data?: Item | null; error?: unknown; isFetching: boolean; refetch: () => unknown };
	children: (record: Item, isDeleted: boolean) => ReactNode;
}

/**
 * Renders a form once its record has loaded. It waits for a refresh in progress, because a form keeps the values that
 * it mounts with. The form stays mounted if sync then deletes the record.
 */
export function RecordLoader<Item>({ noun, query, children }: RecordLoaderProps<Item>) {
	const [lastRecord, setLastRecord] = useState<Item>();
	const isLoading = !lastRecord && query.isFetching;
	if (!isLoading && query.data && query.data !== lastRecord) setLastRecord(query.data);

	if (lastRecord) return children(lastRecord, query.data === null);
	return (
		<StackScreen leading="close">
			{isLoading ? (
				<LoadingState />
			) : (
				<QueryState query={query}>{() => <DeletedRecordState noun={noun} />}</QueryState>
			)}
		</StackScreen>
	);
}

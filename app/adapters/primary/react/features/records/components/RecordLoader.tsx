import { type ReactNode, useState } from "react";

import { QueryState } from "@/app/adapters/primary/react/ui/QueryState";
import { StackScreen } from "@/app/adapters/primary/react/ui/StackScreen";

import { DeletedRecordState } from "./DeletedRecordState";

interface RecordLoaderProps<Item> {
	noun: string;
	/** `data` is undefined while the record loads, and null when it is deleted. */
	query: { data?: Item | null; error?: unknown; refetch: () => unknown };
	children: (record: Item, isDeleted: boolean) => ReactNode;
}

/** Renders a form once its record has loaded. The form stays mounted if sync then deletes the record. */
export function RecordLoader<Item>({ noun, query, children }: RecordLoaderProps<Item>) {
	const [lastRecord, setLastRecord] = useState(query.data);
	if (query.data && query.data !== lastRecord) setLastRecord(query.data);

	if (lastRecord) return children(lastRecord, query.data === null);
	return (
		<StackScreen leading="close">
			<QueryState query={query}>{() => <DeletedRecordState noun={noun} />}</QueryState>
		</StackScreen>
	);
}

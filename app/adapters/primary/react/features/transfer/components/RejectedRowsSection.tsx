import { useState } from "react";

import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";
import type { RejectedRow } from "@/app/core/transfer/import.model";
import { formatCount } from "@/contract/counts";

import { SaveRejectedRowsButton } from "./SaveRejectedRowsButton";

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 50;

export function RejectedRowsSection({
	headers,
	rejectedRows,
}: {
	headers: string[];
	rejectedRows: RejectedRow[];
}) {
	const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
	if (rejectedRows.length === 0) return null;

	const hiddenCount = rejectedRows.length - visibleCount;
	return (
		<>
			<SectionHeading title="Left out" />
			<ListGroup>
				{rejectedRows.slice(0, visibleCount).map(({ row, reason }, index) => (
					<ListRow key={index} title={row.label} subtitle={reason} />
				))}
				{hiddenCount > 0 && (
					<ListRow
						title="Show more"
						subtitle={formatCount(hiddenCount, "more row")}
						tone="crema"
						chevron="down"
						onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
					/>
				)}
			</ListGroup>
			<SaveRejectedRowsButton headers={headers} rejectedRows={rejectedRows} />
		</>
	);
}

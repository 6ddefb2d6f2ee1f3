import { Button } from "@/app/adapters/primary/react/ui/Button";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { Bag } from "@/app/core/bags/bags.gateway";

import { useBagStatusActions } from "../viewModels/useBagStatusActions";
import { FieldRow } from "./FieldRow";
import { VerdictSheet } from "./VerdictSheet";

/** Each action writes only the status, at once, so the form around it keeps its unsaved values. */
export function BagStatusCard({ bag }: { bag: Bag }) {
	const { primaryAction, undoOpenAction, verdictSheetProps } = useBagStatusActions(bag);
	return (
		<Card aria-label="Status">
			<Text variant="bodyStrong">This bag is {bag.status}</Text>
			<FieldRow>
				<Button variant="accent" size="compact" {...primaryAction} />
				{undoOpenAction && <Button variant="secondary" size="compact" {...undoOpenAction} />}
			</FieldRow>
			{verdictSheetProps && <VerdictSheet {...verdictSheetProps} />}
		</Card>
	);
}

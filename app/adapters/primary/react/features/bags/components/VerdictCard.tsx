import { Button } from "@/app/adapters/primary/react/ui/Button";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import type { Bag } from "@/app/core/bags/bags.gateway";

import { useBagVerdict } from "../viewModels/useBagVerdict";
import { VerdictInput } from "./VerdictInput";

/** Each change is saved at once. */
export function VerdictCard({ bag }: { bag: Bag }) {
	const { saveVerdict, buyAgainAction } = useBagVerdict(bag.id);
	return (
		<Card aria-label="Verdict">
			<Eyebrow role="heading">Verdict</Eyebrow>
			<VerdictInput verdict={bag} onChange={saveVerdict} />
			<Button {...buyAgainAction} />
		</Card>
	);
}

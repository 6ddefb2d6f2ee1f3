import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";
import type { ImportPlan } from "@/app/core/transfer/planImport";

import { describeRecord } from "../transferText";

export function SampleShotsSection({ plan }: { plan: ImportPlan }) {
	if (plan.sampleShots.length === 0) return null;
	return (
		<>
			<SectionHeading title={plan.sampleShots.length < plan.newCounts.shots ? "First shots" : "Shots"} />
			<ListGroup>
				{plan.sampleShots.map((shot) => (
					<ListRow key={shot.id} {...describeRecord(shot, plan)} />
				))}
			</ListGroup>
		</>
	);
}

import { format } from "date-fns/format";

import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";
import type { ImportPreview } from "@/app/core/transfer/usecases/previewImport";
import { formatDecimal } from "@/contract/decimal";

export function SampleShotsSection({ preview: { batch, plan } }: { preview: ImportPreview }) {
	if (plan.sampleShots.length === 0) return null;
	return (
		<>
			<SectionHeading title={plan.sampleShots.length < plan.newCounts.shots ? "First shots" : "Shots"} />
			<ListGroup>
				{plan.sampleShots.map(({ id, fields }) => {
					const bag = batch.records.bags.find((record) => record.id === fields.bag_id);
					const details = [format(fields.pulled_at, "d MMM yyyy, H:mm"), bag?.fields.name];
					return (
						<ListRow
							key={id}
							title={`${formatDecimal(fields.dose_g)} → ${formatDecimal(fields.yield_g)} g · ${formatDecimal(fields.time_s)} s · grind ${fields.grind}`}
							subtitle={details.filter(Boolean).join(" · ")}
						/>
					);
				})}
			</ListGroup>
		</>
	);
}

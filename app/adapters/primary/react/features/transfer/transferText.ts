import { format } from "date-fns/format";

import type { ImportFormat } from "@/app/core/transfer/import.model";
import type { ImportPlan } from "@/app/core/transfer/planImport";
import { formatDecimal } from "@/contract/decimal";
import { getRecordKind, type RecordContent } from "@/contract/records";
import { formatShotTime, type ShotFields } from "@/contract/shot";

export const FORMAT_NAMES: Record<ImportFormat, string> = {
	beanconqueror: "Beanconqueror",
	visualizer: "Visualizer or Decent",
	spreadsheet: "Spreadsheet",
	backup: "Pucknote backup",
};

const DATE_FORMAT = "d MMM yyyy, H:mm";

export function formatRecipe(shot: ShotFields): string {
	const { dose_g, yield_g, grind } = shot;
	return `${formatDecimal(dose_g)} → ${formatDecimal(yield_g)} g · ${formatShotTime(shot)} · grind ${grind}`;
}

/** Returns the texts of a list row for one of the records of `plan`. */
export function describeRecord({ table, fields }: RecordContent, plan: ImportPlan) {
	const kind = getRecordKind(table);
	const coffeeName = "bag_id" in fields && plan.coffeeNamesByBagId.get(fields.bag_id);
	const [title = "", ...details] = (
		table === "shots"
			? [formatRecipe(fields), format(fields.pulled_at, DATE_FORMAT), coffeeName]
			: [kind.formatName?.(fields), kind.label, format(fields.created_at, DATE_FORMAT), coffeeName]
	).filter((text) => typeof text === "string");
	return { title, subtitle: details.join(" · ") };
}

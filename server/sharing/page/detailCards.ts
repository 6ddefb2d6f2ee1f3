import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import { formatCount } from "@/contract/counts";
import { EQUIPMENT_KINDS, formatEquipmentName } from "@/contract/equipment";
import { capitalizeText } from "@/server/capitalizeText";
import { compileTemplate } from "@/server/html";

import type { SharedShot } from "../sharedShot";

interface DetailRow {
	label: string;
	value: string | null;
}

const renderCard = compileTemplate<{ heading: string; rows: DetailRow[] }>(`
<section class="card">
	<h2 class="eyebrow"><%= it.heading %></h2>
	<dl class="details">
		<% for (const row of it.rows) { %>
			<div><dt><%= row.label %></dt><dd dir="auto"><%= row.value %></dd></div>
		<% } %>
	</dl>
</section>`);

/** Returns an empty string when no row has a value. */
function renderDetailCard(heading: string, allRows: DetailRow[]): string {
	const rows = allRows.filter(({ value }) => value);
	return rows.length > 0 ? renderCard({ heading, rows }) : "";
}

function formatFrozenPortion({ ageDays }: NonNullable<SharedShot["frozenPortion"]>): string {
	return ageDays === null ? "As a single dose" : `${formatCount(ageDays, "day")} off roast`;
}

export function renderCoffeeCard(
	{ origin, process, roast_level, roast_date }: SharedShot["bag"],
	frozenPortion: SharedShot["frozenPortion"],
): string {
	return renderDetailCard("Coffee", [
		{ label: "Origin", value: origin },
		{ label: "Process", value: process },
		{ label: "Roast", value: roast_level && capitalizeText(roast_level) },
		{ label: "Roasted", value: roast_date && format(parseISO(roast_date), "d MMMM yyyy") },
		{ label: "Frozen", value: frozenPortion && formatFrozenPortion(frozenPortion) },
	]);
}

export function renderEquipmentCard(equipment: SharedShot["equipment"]): string {
	const sortedItems = EQUIPMENT_KINDS.flatMap((kind) => equipment.filter((item) => item.kind === kind));
	const rows = sortedItems.map((item) => ({
		label: capitalizeText(item.kind),
		value: formatEquipmentName(item),
	}));
	return renderDetailCard("Equipment", rows);
}

import { lightFormat } from "date-fns/lightFormat";

import { formatDecimal } from "@/contract/decimal";

import { formatListCell } from "../../files/csvText";
import { describeNonEspresso } from "../../log/brewMethods";
import type { EquipmentReference, LogRow } from "../../log/log.model";
import { buildEquipmentCells, buildLogCells } from "../../log/logColumns";
import { formatNoteLines, joinNoteLines } from "../../log/OptionalValues";
import { type BeanUsage, type Brew, getCreatedAt, type Preparation } from "./beanconquerorSchema";
import { ESPRESSO_STYLE } from "./readEquipment";

export function classifyBrew(
	preparation: Preparation | undefined,
): Pick<LogRow, "method" | "rejectionReason"> {
	if (!preparation) return { method: { id: "method/unknown", name: "Unknown method" } };
	const { name, style_type, config } = preparation;
	if (style_type === "") return { method: { id: `method/${config.uuid}`, name } };
	return style_type === ESPRESSO_STYLE ? {} : { rejectionReason: describeNonEspresso(name) };
}

function formatYieldCell(brew: Brew): string {
	const [quantity, unit] = brew.brew_beverage_quantity
		? [brew.brew_beverage_quantity, brew.brew_beverage_quantity_type]
		: [brew.brew_quantity, brew.brew_quantity_type];
	return quantity && unit === "ML" ? `${quantity} ml` : quantity;
}

function formatDurationCell(seconds: string, milliseconds: string): string {
	return milliseconds === "" ? seconds : formatDecimal(Number(seconds) + Number(milliseconds) / 1000, 3);
}

function formatNotesCell(brew: Brew): string {
	const detailLines = formatNoteLines({
		"Pre-infusion": brew.coffee_blooming_time && `${brew.coffee_blooming_time} s`,
		Profile: brew.pressure_profile,
		"Grinder speed": brew.mill_speed,
		"Grinding time": brew.mill_timer && `${brew.mill_timer} s`,
		"Marked as": [brew.favourite && "favourite", brew.best_brew && "best brew"].filter(Boolean).join(", "),
	});
	return joinNoteLines(brew.note, ...detailLines);
}

export function buildBrewRow(
	brew: Brew,
	shotId: string,
	bean: BeanUsage | undefined,
	equipment: EquipmentReference[],
): LogRow {
	const brewedAt = getCreatedAt(brew);
	const cells = buildLogCells({
		date: brewedAt ?? "",
		roaster: bean?.roaster,
		coffee: bean?.name,
		dose: brew.grind_weight,
		yield: formatYieldCell(brew),
		time: formatDurationCell(brew.brew_time, brew.brew_time_milliseconds),
		firstDrip: formatDurationCell(brew.coffee_first_drip_time, brew.coffee_first_drip_time_milliseconds),
		grind: brew.grind_size,
		temperature: brew.brew_temperature,
		rating: brew.rating,
		descriptors: formatListCell(brew.cupped_flavor?.custom_flavors ?? []),
		tds: brew.tds,
		drink: brew.coffee_type,
		notes: formatNotesCell(brew),
		...buildEquipmentCells(equipment),
		bagWeight: bean?.weight,
		bagId: bean?.id,
		shotId,
	});
	const label = brewedAt ? `Brew of ${lightFormat(brewedAt, "yyyy-MM-dd, H:mm")}` : "Brew without a date";
	return { label, cells, shotId, bagId: bean?.id, equipment };
}

import type { RoastLevel } from "@/contract/bag";

import { getFractionDigits } from "@/app/core/money/currencies";
import { formatDecimal } from "@/contract/decimal";

import { readCalendarDate } from "../../log/dateCells";
import { formatNoteLines, joinNoteLines } from "../../log/OptionalValues";
import type { BagCells } from "../../log/readBagFields";
import type { Bean, Settings } from "./beanconquerorSchema";

// Beanconqueror's own grouping and spelling.
const ROAST_LEVELS_BY_NAME = new Map<string, RoastLevel>([
	["CINNAMON_ROAST", "light"],
	["AMERICAN_ROAST", "light"],
	["NEW_ENGLAND_ROAST", "light"],
	["HALF_CITY_ROAST", "light"],
	["MODERATE_LIGHT_ROAST", "light"],
	["CITY_ROAST", "medium"],
	["CITY_PLUS_ROAST", "medium"],
	["FULL_CITY_ROAST", "medium"],
	["FULL_CITY_PLUS_ROAST", "dark"],
	["ITALIAN_ROAST", "dark"],
	["VIEANNA_ROAST", "dark"],
	["FRENCH_ROAST", "dark"],
]);

function formatRoastLevelCell({ roast, roast_custom }: Bean): string {
	if (roast === "CUSTOM_ROAST") return roast_custom;
	return roast === "UNKNOWN" ? "" : (ROAST_LEVELS_BY_NAME.get(roast) ?? roast);
}

/** Freezing part of a bag divides its cost without rounding it. */
function formatPriceCell(cost: string, currency = ""): string {
	return Number(cost) ? formatDecimal(Number(cost), getFractionDigits(currency)) : cost;
}

export function buildBeanCells(bean: Bean, settings: Settings | undefined): BagCells {
	const joinParts = (key: keyof Bean["bean_information"][number]) =>
		[...new Set(bean.bean_information.map((part) => part[key]).filter(Boolean))].join(", ");
	const detailLines = formatNoteLines({
		Region: joinParts("region"),
		Farm: joinParts("farm"),
		Farmer: joinParts("farmer"),
		Elevation: joinParts("elevation"),
		Harvest: joinParts("harvest_time"),
		Certification: joinParts("certification"),
		"Degree of roast": bean.roast_range && `${bean.roast_range} of 5`,
		"Cupping points": bean.cupping_points,
		Bought: readCalendarDate(bean.buyDate, "dayFirst") ?? "",
		"Best date": readCalendarDate(bean.bestDate, "dayFirst") ?? "",
		"Freezer note": bean.frozenNote,
		"Article number": bean.ean_article_number,
		Website: bean.url,
	});
	return {
		coffee: bean.name,
		roaster: bean.roaster,
		bagWeight: bean.weight,
		origin: joinParts("country") || bean.country,
		process: joinParts("processing"),
		variety: joinParts("variety") || bean.variety,
		decaf: bean.decaffeinated ? "yes" : "",
		bagTastingNotes: bean.aromatics,
		roastLevel: formatRoastLevelCell(bean),
		roastDate: bean.roastingDate,
		bagPrice: formatPriceCell(bean.cost, settings?.currency),
		currency: settings?.currency,
		bagRating: Number(bean.rating) > 0 ? `${bean.rating}/${settings?.bean_rating || 5}` : "",
		wouldBuyAgain: bean.favourite ? "yes" : "",
		notes: joinNoteLines(bean.note, ...detailLines),
	};
}

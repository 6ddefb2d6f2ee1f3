import {
	findFavourite,
	hasEnoughBags,
	MIN_FINDING_BAG_COUNT,
	TREND_BAG_COUNT,
} from "@/app/core/insights/findings";
import type {
	Coffee,
	DialInCounts,
	Dimension,
	Period,
	RatingGroup,
} from "@/app/core/insights/insights.model";
import { formatCount } from "@/contract/counts";
import { formatDecimal, formatInteger } from "@/contract/decimal";
import { formatMoney } from "@/contract/money";

export const PERIOD_LABELS: Record<Period, string> = {
	"30days": "30 days",
	"12months": "12 months",
	all: "All time",
};

export const DIMENSION_TEXTS = {
	origin: { label: "Origin", fieldName: "origin", formatSubject: (name: string) => `coffees from ${name}` },
	roaster: { label: "Roaster", fieldName: null, formatSubject: (name: string) => name },
	process: {
		label: "Process",
		fieldName: "process",
		formatSubject: (name: string) => `${name.toLowerCase()} coffees`,
	},
	roastAge: {
		label: "Roast age",
		fieldName: "roast date",
		formatSubject: (age: string) => `coffee at ${age}`,
	},
} satisfies Record<Dimension, object>;

/** `teammateName` is null for the user's own figures and for the whole team's. */
export function describeRatings(groups: RatingGroup[], dimension: Dimension, teammateName: string | null) {
	const { label, fieldName, formatSubject } = DIMENSION_TEXTS[dimension];
	if (groups.length === 0) {
		const note = fieldName
			? `Rate shots from bags with their ${fieldName} filled in.`
			: "Give a few shots stars.";
		return { headline: "Nothing to compare yet", note };
	}
	const finding = findFavourite(groups);
	if (finding.kind === "tooFewBags") {
		const note = `That takes two ${label.toLowerCase()}s with ${MIN_FINDING_BAG_COUNT} rated bags each.`;
		return { headline: "Too early to name a favourite", note };
	}
	if (finding.kind === "tie") return { headline: `No ${label.toLowerCase()} stands out`, note: null };
	const rater = teammateName ? `${teammateName} rates` : "You rate";
	return { headline: `${rater} ${formatSubject(finding.group.label)} highest`, note: null };
}

/** "no origin or no rating" */
export function describeMissingFields(dimension: Dimension): string {
	const { fieldName } = DIMENSION_TEXTS[dimension];
	const missingRating = dimension === "roastAge" ? "no rated shot" : "no rating";
	return fieldName ? `no ${fieldName} or ${missingRating}` : missingRating;
}

export function describeCoffee({ roaster, bagCount, shotCost }: Coffee): string {
	return [roaster, formatCount(bagCount, "bag"), shotCost && `${formatMoney(shotCost)} a shot`]
		.filter(Boolean)
		.join(" · ");
}

/** `totalBagCount` includes the bags whose dial-in is unknown. */
export function describeDialIn(dialIn: DialInCounts, totalBagCount: number, teammateName: string | null) {
	const { bagCount, meanShotCount, trend } = dialIn;
	const allBags = formatCount(totalBagCount, "bag");
	const bags = bagCount < totalBagCount ? `${formatInteger(bagCount)} of ${allBags}` : allBags;
	const shots = formatCount(Math.round(meanShotCount), "shot");
	if (!hasEnoughBags(dialIn)) {
		const totalShots = formatCount(Math.round(meanShotCount * bagCount), "shot");
		return {
			headline: `${bags} dialled in, in ${totalShots}${bagCount > 1 ? " altogether" : ""}`,
			note: `Counted to the first good shot. It takes ${MIN_FINDING_BAG_COUNT} bags to say what is usual.`,
		};
	}
	const trendText =
		trend &&
		`The first ${TREND_BAG_COUNT} took ${formatDecimal(trend.earliest, 1)}, the latest ${TREND_BAG_COUNT} took ${formatDecimal(trend.latest, 1)}.`;
	return {
		headline: `A new bag takes ${teammateName ?? "you"} ${shots}`,
		note: [`To the first good shot, averaged over ${bags}.`, trendText].filter(Boolean).join(" "),
	};
}

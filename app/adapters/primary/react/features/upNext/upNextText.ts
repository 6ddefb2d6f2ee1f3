import { parseISO } from "date-fns/parseISO";

import { formatGrams, formatShortDate } from "@/app/adapters/primary/react/features/bags/bagText";
import { buildRecipeFigures, getTargetLabel } from "@/app/adapters/primary/react/features/brew/brewText";
import type { Figure } from "@/app/adapters/primary/react/ui/FigureRow";
import type { Suggestion } from "@/app/core/dialIn/dialIn.model";
import type { OtherBag, UpNext } from "@/app/core/upNext/readUpNext";
import { formatCount } from "@/contract/counts";
import { computeRoastAge } from "@/contract/roastAge";

/** "178 g left · day 12" */
export function describeBagState({ bag, portionFreezeDate }: UpNext, today: string): string {
	const roastAge = computeRoastAge(bag, parseISO(today), portionFreezeDate);
	const stockText = `${formatGrams(bag.remainingGrams)} left`;
	return roastAge ? `${stockText} · day ${roastAge.unfrozenDays}` : stockText;
}

/**
 * Returns the text after the bag's name, such as "· flat white", or an empty string. It includes the roast date
 * only if another bag in `upNext` has the same name.
 */
export function formatBagChipSuffix(
	{ id, name, roastDate, isOpen, drink, portionCount }: OtherBag,
	upNext: UpNext,
	today: string,
): string {
	const isNameShared = [upNext.bag, ...upNext.otherBags].some((bag) => bag.id !== id && bag.name === name);
	const roastText = isNameShared && roastDate && `roasted ${formatShortDate(roastDate, today)}`;
	const portionsText = portionCount > 0 && formatCount(portionCount, "portion");
	return [roastText, isOpen ? drink : "unopened", portionsText]
		.filter(Boolean)
		.map((detail) => `· ${detail}`)
		.join(" ");
}

/** Highlights the figures that the user has to change. */
export function buildUpNextFigures({ recipe, suggestion, timeTarget, grinderMove }: UpNext): Figure[] {
	const changes = { ...suggestion?.changes, ...(grinderMove && { grind: recipe.grind }) };
	return [
		...buildRecipeFigures(recipe, changes),
		{ label: getTargetLabel(timeTarget), value: `${timeTarget.low_s}–${timeTarget.high_s}`, unit: "s" },
	];
}

function describeSuggestion(suggestion: Suggestion | null): string {
	if (!suggestion) return "A good place to start. Whatever happens, Pucknote says what to change.";
	const { kind, changes, grindDirection, headline } = suggestion;
	if (kind === "recordTaste") return "As last time. Say how it tastes to get advice.";
	// A reason is worded for its own shot's screen.
	const reason = suggestion.reason.replace(/^It /, "The last one ").replace("this one", "the last one");
	const isShownByFigures = changes.temp_c === undefined && (!grindDirection || changes.grind !== undefined);
	return isShownByFigures ? reason : `${reason} ${headline}.`;
}

function describeGrinderMove({ grinderMove, recipe, otherBags }: UpNext, teammateName: string | null) {
	if (!grinderMove) return null;
	const { fromGrind, otherBagId } = grinderMove;
	const move = `from ${fromGrind} to ${recipe.grind}`;
	if (teammateName) return `The grinder was last used by ${teammateName}: turn it ${move}`;
	if (!otherBagId) return `Turn the grinder ${move}`;
	const bagName = otherBags.find(({ id }) => id === otherBagId)?.name ?? "another coffee";
	return `The grinder was last used for ${bagName}: turn it ${move}`;
}

/** The setting may depend on an assumption about the dial, even if the grinder is already at it. */
function describeSetting(upNext: UpNext, teammateName: string | null): string | null {
	const moveText = describeGrinderMove(upNext, teammateName);
	const dialAssumption = upNext.suggestion?.dialAssumption;
	if (!dialAssumption) return moveText && `${moveText}.`;
	const instruction = moveText ?? `Grind at ${upNext.recipe.grind}`;
	return `${instruction}, ${dialAssumption}.`;
}

export function describeUpNext(upNext: UpNext, teammateName: string | null): string {
	return [describeSuggestion(upNext.suggestion), describeSetting(upNext, teammateName)]
		.filter(Boolean)
		.join(" ");
}

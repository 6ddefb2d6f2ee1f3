import { type Coffee, defineCoffee } from "./coffees";

function definePricedCoffee(
	roaster: string,
	name: string,
	origin: string,
	process: string,
	price: number,
	descriptors: string[],
) {
	return defineCoffee(roaster, name, { origin, process, price }, descriptors);
}

const kirinyaga = definePricedCoffee("Fieldnote", "Kirinyaga AA", "Kenya", "Washed", 20, ["berry", "bright"]);
const embu = definePricedCoffee("Harbour Lane", "Embu AB", "Kenya", "Washed", 18.5, ["citrus", "sweet"]);
const sidama = definePricedCoffee("Fieldnote", "Sidama Bensa", "Ethiopia", "Natural", 17, [
	"berry",
	"floral",
]);
const cauca = definePricedCoffee("Slow Tide", "Cauca Caturra", "Colombia", "Honey", 14, ["caramel"]);
const cerrado = definePricedCoffee("North Kiln", "Cerrado Yellow", "Brazil", "Natural", 11, ["nutty"]);

function definePastBag(coffee: Coffee, rating: number, lastShotDaysAgo: number, dialInStepCount: number) {
	const verdict = { rating, would_buy_again: rating >= 4 };
	return {
		coffee: { ...coffee, fields: { ...coffee.fields, ...verdict } },
		lastShotDaysAgo,
		dialInStepCount,
	};
}

/** The completed bags of ten months, newest first. The older ones took longer to dial in. */
export const PAST_BAGS = [
	definePastBag(kirinyaga, 5, 67, 1),
	definePastBag(cauca, 4, 78, 1),
	definePastBag(sidama, 4, 92, 2),
	definePastBag(embu, 4, 104, 1),
	definePastBag(cerrado, 3, 120, 2),
	definePastBag(sidama, 5, 135, 2),
	definePastBag(kirinyaga, 5, 162, 2),
	definePastBag(cauca, 3, 178, 3),
	definePastBag(sidama, 4, 194, 3),
	definePastBag(embu, 5, 212, 3),
	definePastBag(cerrado, 3, 231, 4),
	definePastBag(kirinyaga, 4, 250, 3),
	definePastBag(cauca, 3, 270, 4),
	definePastBag(sidama, 4, 292, 4),
	definePastBag(cerrado, 2, 318, 4),
	definePastBag(cauca, 4, 348, 4),
];

import type { BagFields } from "@/contract/bag";

export interface Coffee {
	fields: Partial<BagFields>;
	/** How the coffee tastes once it is dialled in. */
	descriptors: string[];
}

export function defineCoffee(
	roaster: string,
	name: string,
	fields: Partial<BagFields>,
	descriptors: string[],
) {
	return { fields: { roaster, name, currency: "EUR", ...fields }, descriptors };
}

export const COFFEES = {
	guji: defineCoffee(
		"Harbour Lane",
		"Guji Hambela",
		{
			origin: "Ethiopia",
			variety: "74110",
			tasting_notes: "Blueberry, jasmine, cocoa",
			price: 16,
			process: "Natural",
			roast_level: "light",
		},
		["berry", "floral", "sweet"],
	),
	decaf: defineCoffee(
		"North Kiln",
		"Huila Decaf",
		{
			origin: "Colombia",
			is_decaf: true,
			tasting_notes: "Toffee, red apple",
			price: 12,
			roast_level: "medium",
		},
		["caramel", "sweet"],
	),
	house: defineCoffee(
		"North Kiln",
		"House Espresso",
		{ origin: "Brazil", price: 34, roast_level: "dark", weight_g: 1000 },
		["chocolate", "nutty"],
	),
	nyeri: defineCoffee(
		"Harbour Lane",
		"Nyeri Peaberry",
		{
			origin: "Kenya",
			variety: "SL28",
			tasting_notes: "Blackcurrant, grapefruit, cane sugar",
			price: 20,
			process: "Washed",
			roast_level: "light",
		},
		["berry", "bright"],
	),
	tarrazu: defineCoffee(
		"Slow Tide",
		"Tarrazú Honey",
		{ origin: "Costa Rica", variety: "Caturra", price: 14.5, process: "Honey", roast_level: "medium" },
		["sweet", "syrupy"],
	),
	antigua: defineCoffee(
		"Slow Tide",
		"Antigua Bourbon",
		{
			origin: "Guatemala",
			variety: "Bourbon",
			price: 13,
			rating: 3,
			would_buy_again: false,
			process: "Washed",
			roast_level: "medium",
		},
		["chocolate", "citrus"],
	),
	kayanza: defineCoffee(
		"Harbour Lane",
		"Kayanza Hills",
		{
			origin: "Burundi",
			tasting_notes: "Black tea, orange, honey",
			price: 17.5,
			rating: 5,
			would_buy_again: true,
			process: "Washed",
			roast_level: "light",
		},
		["floral", "citrus"],
	),
} satisfies Record<string, Coffee>;

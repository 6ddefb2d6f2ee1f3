import type { BagFields } from "@/contract/bag";

export interface Coffee {
	fields: Partial<BagFields>;
	/** How the coffee tastes once it is dialled in. */
	descriptors: string[];
}

function defineCoffee(roaster: string, name: string, fields: Partial<BagFields>, descriptors: string[]) {
	return { fields: { roaster, name, ...fields }, descriptors };
}

export const COFFEES = {
	guji: defineCoffee(
		"Harbour Lane",
		"Guji Hambela",
		{ origin: "Ethiopia", process: "Natural", roast_level: "light" },
		["berry", "floral", "sweet"],
	),
	decaf: defineCoffee("North Kiln", "Huila Decaf", { origin: "Colombia", roast_level: "medium" }, [
		"caramel",
		"sweet",
	]),
	house: defineCoffee(
		"North Kiln",
		"House Espresso",
		{ origin: "Brazil", roast_level: "dark", weight_g: 1000 },
		["chocolate", "nutty"],
	),
	nyeri: defineCoffee(
		"Harbour Lane",
		"Nyeri Peaberry",
		{ origin: "Kenya", process: "Washed", roast_level: "light" },
		["berry", "bright"],
	),
	tarrazu: defineCoffee(
		"Slow Tide",
		"Tarrazú Honey",
		{ origin: "Costa Rica", process: "Honey", roast_level: "medium" },
		["sweet", "syrupy"],
	),
	antigua: defineCoffee(
		"Slow Tide",
		"Antigua Bourbon",
		{ origin: "Guatemala", process: "Washed", roast_level: "medium" },
		["chocolate", "citrus"],
	),
	kayanza: defineCoffee(
		"Harbour Lane",
		"Kayanza Hills",
		{ origin: "Burundi", process: "Washed", roast_level: "light" },
		["floral", "citrus"],
	),
} satisfies Record<string, Coffee>;

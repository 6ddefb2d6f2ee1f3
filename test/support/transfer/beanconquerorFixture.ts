import type { TestFile } from "@/test/fakes/InMemoryDocuments";

const UNIX_SECONDS = Date.parse("2026-03-01T07:30:00Z") / 1000;

export function buildItem(uuid: string, fields: object = {}) {
	return { config: { uuid, unix_timestamp: UNIX_SECONDS }, ...fields };
}

export function buildBean(fields: object = {}) {
	return buildItem("bean", { name: "Guji", roaster: "Harbour Lane", weight: 250, ...fields });
}

export function buildBrew(uuid: string, fields: object = {}) {
	const links = { bean: "bean", mill: "mill", method_of_preparation: "lever" };
	const recipe = { grind_size: "12", grind_weight: 18, brew_beverage_quantity: 36, brew_time: 28 };
	return buildItem(uuid, { ...links, ...recipe, ...fields });
}

export function buildBeanconquerorFile(collections: object = {}): TestFile & { content: string } {
	const backup = {
		BEANS: [buildBean()],
		BREWS: [buildBrew("brew")],
		MILL: [buildItem("mill", { name: "Niche Zero" })],
		PREPARATION: [
			buildItem("lever", { name: "Lever", style_type: "ESPRESSO" }),
			buildItem("dripper", { name: "V60", style_type: "POUR OVER" }),
		],
		SETTINGS: [{ brew_rating: 5 }],
		...collections,
	};
	return { name: "Beanconqueror.json", content: JSON.stringify(backup) };
}

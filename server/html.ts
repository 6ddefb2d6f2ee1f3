import { Eta } from "eta";

const eta = new Eta({ autoEscape: true });

/** Compiles an Eta template once. `<%= value %>` is escaped; `<%~ html %>` is for another template's output only. */
export function compileTemplate<Data extends object>(source: string): (data: Data) => string {
	const template = eta.compile(source);
	return (data) => eta.render(template, data);
}

import { renderApp } from "@/test/support/app/renderApp";
import { pressButton, pressTab } from "@/test/support/app/screenActions";
import type { TestApp } from "@/test/support/app/startTestApp";

export async function renderBagsTab(app: TestApp) {
	await renderApp(app);
	await pressTab("Bags");
}

/** Opens the default bag, which must be open or unopened. */
export async function renderBagDetail(app: TestApp) {
	await renderBagsTab(app);
	await pressButton("Harbour Lane");
}

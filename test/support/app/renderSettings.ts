import { renderApp } from "./renderApp";
import { pressTab } from "./screenActions";

export async function renderSettings(app: Parameters<typeof renderApp>[0]) {
	await renderApp(app);
	await pressTab(/Settings/);
}

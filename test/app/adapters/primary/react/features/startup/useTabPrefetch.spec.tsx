import { act, fireEvent, screen } from "@testing-library/react-native";

import { addBag, addEquipment } from "@/test/support/app/journalActions";
import { renderApp } from "@/test/support/app/renderApp";
import { startTestApp } from "@/test/support/app/startTestApp";
import { flushBackgroundWork } from "@/test/support/app/syncActions";

it.each([
	["Bags", [/Guji Hambela/, /Open 1/, /at home/]],
	["Equipment", [/Niche/]],
])("renders the %s tab's content without waiting for a query", async (tabName, expectedTexts) => {
	const app = await startTestApp();
	await addBag(app, { status: "open" });
	await addEquipment(app, { brand: "Niche" });
	await renderApp(app);
	await act(flushBackgroundWork);

	fireEvent.press(screen.getByRole("tab", { name: tabName }));

	for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
	await act(flushBackgroundWork);
});

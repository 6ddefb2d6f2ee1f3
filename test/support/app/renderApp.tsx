import { act, render, screen } from "@testing-library/react-native";

import { NativeDatePicker } from "@/app/adapters/primary/react/ui/datePicker/NativeDatePicker";
import { createApp } from "@/app/adapters/primary/wiring/createApp";
import type { Gateways } from "@/app/store/gateways";

/** Renders the production wiring and waits for its first screen. */
export async function renderApp({ gateways }: { gateways: Gateways }) {
	const App = createApp(gateways, NativeDatePicker);
	render(<App />);
	await screen.findAllByRole("heading");
	// A render that a query scheduled during the wait would otherwise commit outside act().
	await act(() => new Promise((resolve) => setImmediate(resolve)));
}

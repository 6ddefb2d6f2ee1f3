import { format } from "node:util";

/** Whether React prints this depends on timing, so it is reported without failing a test. */
const ACT_WARNING = "was not wrapped in act(";

const messages: string[] = [];

// A test that expects output replaces the method with `jest.spyOn(console, …).mockImplementation(…)`.
for (const methodName of ["debug", "error", "info", "log", "warn"] as const) {
	const printMessage = console[methodName];
	console[methodName] = (...messageParts: unknown[]) => {
		const message = format(...messageParts);
		if (!message.includes(ACT_WARNING)) messages.push(`console.${methodName}: ${message}`);
		printMessage.apply(console, messageParts);
	};
}

afterEach(() => {
	if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.splice(0).join("\n")}`);
});

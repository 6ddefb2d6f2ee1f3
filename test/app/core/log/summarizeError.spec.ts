import { GatewayError } from "@/app/core/errors/GatewayError";
import { summarizeError } from "@/app/core/log/summarizeError";

const ERROR_BUILDERS: Record<string, (text: string) => unknown> = {
	"a message": (text) => new Error(`Cannot use ${text}`),
	"a server's message": (text) => new GatewayError("invalid_request", text),
	"a cause": (text) => new GatewayError("network", "Failed", { cause: new TypeError(text) }),
	"a code": (text) => Object.assign(new Error("Failed"), { code: text }),
	"a thrown string": (text) => text,
	"a thrown object": (text) => ({ name: text, message: text }),
	"a message that resembles a stack frame": (text) => new Error(`Notes:\n    at ${text} (ratio:1:2)`),
	"a frame's location": (text) =>
		Object.assign(new Error("Failed"), { stack: `Error: Failed\n    at render (${text}:1:2)` }),
};

describe.each([
	{ kind: "a token", text: "Zk3_xQ9vLm2RtY8wPa5sDf7gHj1KlC4bN6eUi0oXyTz" },
	{ kind: "an e-mail address", text: "owner@example.com" },
	{ kind: "a server address", text: "https://192.0.2.7:8443" },
	{ kind: "journal text", text: "blueberry" },
])("$kind", ({ text }) => {
	it.each(Object.entries(ERROR_BUILDERS))("is omitted from %s", (_source, buildError) => {
		expect(summarizeError(buildError(text))).not.toContain(text);
	});
});

it("lists the frames of a Hermes stack without the bundle's path", () => {
	const error = new TypeError("Cannot read property 'name' of undefined");
	error.stack = `${error}\n    at BagCard (address at /var/app/main.jsbundle:1:48211)\n    at map (native)`;
	expect(summarizeError(error)).toBe("TypeError, of undefined\n  at BagCard (1:48211)");
});

it("stops at the fourth error of a circular cause chain", () => {
	const error = new GatewayError("network", "Failed");
	error.cause = error;
	expect(summarizeError(error).split("\n")).toHaveLength(4);
});

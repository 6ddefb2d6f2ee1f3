import type { FastifyInstance } from "fastify";

/** Accepts an empty body, because many clients send `Content-Type: application/json` with every request. */
export function registerJsonParser(app: FastifyInstance): void {
	// By default a `__proto__` or `constructor` key rejects the body, so one record would block a whole push.
	const parseJson = app.getDefaultJsonParser("remove", "remove");
	app.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, body, done) =>
		body === "" ? done(null) : parseJson(request, body, done),
	);
}

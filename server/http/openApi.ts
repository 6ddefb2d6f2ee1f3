import swagger from "@fastify/swagger";
import type { FastifyInstance, FastifySchema, RouteOptions } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { z } from "zod";

import { apiErrorSchema } from "@/contract/api/errors";

export const BEARER_SECURITY = [{ accessToken: [] }];

/** An `onRoute` hook that documents the route as requiring an access token. */
export function addBearerSecurity(route: RouteOptions): void {
	route.schema = { ...route.schema, security: BEARER_SECURITY };
}

export function describeResponse(description: string, contentTypes: readonly string[], schema: z.ZodType) {
	return { description, content: Object.fromEntries(contentTypes.map((type) => [type, { schema }])) };
}

/** Adds what a route sends or receives without validation: the error body, and bodies that are not JSON. */
function completeSchema({ produces, response, ...schema }: FastifySchema = {}): FastifySchema {
	return {
		...schema,
		body: schema.consumes ? z.file() : schema.body,
		response: Object.assign(
			{ default: describeResponse("Error", ["application/json"], apiErrorSchema) },
			produces && { 200: describeResponse("OK", produces, z.unknown()) },
			response,
		),
	};
}

/** Call before any route is registered: the document lists only the routes that follow. */
export async function registerOpenApi(app: FastifyInstance, publicUrl: string): Promise<void> {
	await app.register(swagger, {
		openapi: {
			openapi: "3.1.0",
			info: { title: "Pucknote API", version: "1.1.0" },
			servers: [{ url: publicUrl }],
			components: { securitySchemes: { accessToken: { type: "http", scheme: "bearer" } } },
		},
		transform: (route) => jsonSchemaTransform({ ...route, schema: completeSchema(route.schema) }),
	});
	app.get(
		"/openapi.json",
		{ schema: { summary: "Get this document", produces: ["application/json"] } },
		async () => app.swagger(),
	);
}

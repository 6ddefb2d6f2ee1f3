import swagger from "@fastify/swagger";
import type { FastifyInstance, RouteOptions } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

import { apiErrorSchema } from "@/contract/api/errors";

export const BEARER_SECURITY = [{ accessToken: [] }];

/** An `onRoute` hook that documents the route as requiring an access token. */
export function addBearerSecurity(route: RouteOptions): void {
	route.schema = { ...route.schema, security: BEARER_SECURITY };
}

/** Call before any route is registered: the document lists only the routes that follow. */
export async function registerOpenApi(app: FastifyInstance, publicUrl: string): Promise<void> {
	await app.register(swagger, {
		openapi: {
			openapi: "3.1.0",
			info: { title: "Pucknote API", version: "1.0.0" },
			servers: [{ url: publicUrl }],
			components: { securitySchemes: { accessToken: { type: "http", scheme: "bearer" } } },
		},
		transform: (route) => {
			const response = Object.assign({ default: apiErrorSchema.describe("Error") }, route.schema?.response);
			return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
		},
	});
	app.get("/openapi.json", { schema: { summary: "Get this document" } }, async () => app.swagger());
}

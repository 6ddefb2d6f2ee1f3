import { z } from "zod";

import { idSchema } from "@/contract/primitives";

export const idParamsSchema = z.object({ id: idSchema });

export const noContentResponses = { 204: z.undefined().describe("No content") };

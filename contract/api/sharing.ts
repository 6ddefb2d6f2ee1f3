import { z } from "zod";

export const shareLinkSchema = z.object({ url: z.string(), token: z.string() });

export type ShareLink = z.output<typeof shareLinkSchema>;

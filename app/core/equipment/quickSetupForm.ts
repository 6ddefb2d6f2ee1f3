import { z } from "zod";

import { TEXT_LIMITS } from "@/contract/limits";
import { createTextSchema } from "@/contract/text";

export const quickSetupFormSchema = z
	.object({
		machine: createTextSchema("Machine", TEXT_LIMITS.name),
		grinder: createTextSchema("Grinder", TEXT_LIMITS.name),
		hasBuiltInGrinder: z.boolean(),
	})
	.refine(
		({ machine, grinder, hasBuiltInGrinder }) => machine !== "" || (grinder !== "" && !hasBuiltInGrinder),
		{
			path: ["machine"],
			error: "Enter your machine’s name",
		},
	);

export type QuickSetupValues = z.output<typeof quickSetupFormSchema>;

export const BLANK_QUICK_SETUP_VALUES: QuickSetupValues = {
	machine: "",
	grinder: "",
	hasBuiltInGrinder: false,
};

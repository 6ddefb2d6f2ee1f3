import { z } from "zod";

import { idSchema, timestampSchema } from "./primitives";
import { defineRecordKind } from "./recordKind";

/** Each Done creates one of these and leaves its task unchanged, so two offline devices cannot conflict. */
const careCompletionFieldsSchema = z.object({
	task_id: idSchema,
	// When the task was done, which the user can backdate. The device's indexes sort by this field.
	created_at: timestampSchema,
});

export const CARE_COMPLETION_KIND = defineRecordKind(careCompletionFieldsSchema, {
	label: "Care entry",
	nouns: { singular: "care entry", plural: "care entries" },
	searchableFields: [],
	attachments: [],
	fields: {
		task_id: { label: "Task", type: "reference", table: "care_tasks", onDelete: "cascade" },
		created_at: { label: "Done", type: "timestamp" },
	},
});

import { z } from "zod";

import { idSchema, timestampSchema } from "@/contract/primitives";
import { defineRecordKind } from "@/contract/recordKind";
import { SHOT_KIND, shotFieldsSchema } from "@/contract/shot";

function defineCascadingKind(noun: string, parentTable: string) {
	return defineRecordKind(z.object({ parent_id: idSchema, created_at: timestampSchema }), {
		label: noun,
		nouns: { singular: noun, plural: `${noun}s` },
		searchableFields: [],
		attachments: [],
		fields: {
			parent_id: { label: null, type: "reference", table: parentTable, onDelete: "cascade" },
			created_at: { label: null, type: "timestamp" },
		},
	});
}

/** A mock of `contract/recordKinds` with every delete rule: two cascades from a bag, and a shot's link to a jar. */
export const RECORD_KINDS = {
	...jest.requireActual("@/contract/recordKinds").RECORD_KINDS,
	labels: defineCascadingKind("label", "jars"),
	jars: defineCascadingKind("jar", "bags"),
	shots: defineRecordKind(shotFieldsSchema.extend({ jar_id: idSchema.nullable().default(null) }), {
		...SHOT_KIND,
		fields: {
			...SHOT_KIND.fields,
			jar_id: { label: "Jar", type: "reference", table: "jars", onDelete: "unlink" },
		},
	}),
};

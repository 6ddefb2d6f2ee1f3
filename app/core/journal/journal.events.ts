import { createAction } from "@reduxjs/toolkit";

import type { TableName } from "@/contract/records";

/** Stored records or attachments changed. Queries over `tables` refresh, and a "user" change schedules a sync. */
export const recordsChanged = createAction<{ tables: readonly TableName[]; origin: "user" | "sync" }>(
	"journal/recordsChanged",
);

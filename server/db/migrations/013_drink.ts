import { defineRecordMigration } from "../recordMigration";

export const drinkMigration = defineRecordMigration({ columns: { shots: { drink: "text" } } });

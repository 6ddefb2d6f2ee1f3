import { TABLE_NAMES, type TableName } from "@/contract/records";
import { type Reference, REFERENCES_BY_CHILD } from "@/contract/references";

import { sql, type Sql } from "./sql";

/** The references that the first migration stores in an indexed column of their own name. */
const COLUMN_REFERENCES = ["shots.bag_id", "shots.setup_id"];

function hasColumn({ childTable, fieldName }: Reference): boolean {
	return COLUMN_REFERENCES.includes(`${childTable}.${fieldName}`);
}

/** The records of `table` that are not deleted, and cascade from no deleted parent. */
export function getLiveView(table: TableName): Sql {
	return sql([`live_${table}`]);
}

/** The indexed expression of `reference`. For a list it is the JSON text, and has no index. */
export function getReferenceColumn(reference: Reference): Sql {
	return sql([hasColumn(reference) ? reference.fieldName : `fields ->> '$.${reference.fieldName}'`]);
}

function buildKindSchema(table: TableName): string {
	const references = REFERENCES_BY_CHILD[table];
	const isUndeleted = `table_name = '${table}' AND deleted_at IS NULL`;
	const parentConditions = references
		.filter(({ onDelete }) => onDelete === "cascade")
		.map(
			({ parentTable, fieldName }) => `
				AND EXISTS (
					SELECT 1 FROM live_${parentTable} parent
					WHERE parent.id = child.fields ->> '$.${fieldName}' AND parent.team_id = child.team_id
				)`,
		);
	const referenceIndexes = references
		.filter((reference) => !reference.isList && !hasColumn(reference))
		.map((reference) => {
			const column = getReferenceColumn(reference).text;
			return `
				CREATE INDEX IF NOT EXISTS ${table}_by_${reference.fieldName} ON records (${column}, team_id, sort_value, id)
				WHERE ${isUndeleted} AND ${column} IS NOT NULL;`;
		});
	return `
		CREATE VIEW IF NOT EXISTS live_${table} AS
			SELECT * FROM records child WHERE ${isUndeleted} ${parentConditions.join("")};
		CREATE INDEX IF NOT EXISTS ${table}_by_time ON records (team_id, sort_value, id) WHERE ${isUndeleted};
		${referenceIndexes.join("")}`;
}

/** Creates the view and indexes that each record kind lacks, so that a new kind needs no migration. */
export const KIND_SCHEMA = TABLE_NAMES.map(buildKindSchema).join("");

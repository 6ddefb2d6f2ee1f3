import type { DeleteRule } from "./recordKind";
import {
	FIELD_DEFAULTS,
	getRecordKind,
	listFieldDefinitions,
	mapTables,
	type RecordFields,
	type RecordKey,
	type TableName,
} from "./records";

/** A field of `childTable` that holds one id, or a list of ids, of `parentTable`. */
export interface Reference {
	childTable: TableName;
	fieldName: string;
	parentTable: TableName;
	onDelete: DeleteRule;
	isList: boolean;
	/** True when the child cannot exist without the parent. */
	isRequired: boolean;
}

export interface ParentKey extends RecordKey {
	reference: Reference;
}

interface Child {
	table: TableName;
	fields: RecordFields;
}

export const REFERENCES_BY_CHILD = mapTables((childTable) =>
	listFieldDefinitions(childTable).flatMap((field): Reference[] => {
		if (field.type !== "reference") return [];
		const { name: fieldName, table: parentTable, onDelete } = field;
		const isList = getRecordKind(childTable).schema.shape[fieldName]?.safeParse([]).success === true;
		const isRequired = !(fieldName in FIELD_DEFAULTS[childTable]);
		return [{ childTable, fieldName, parentTable, onDelete, isList, isRequired }];
	}),
);

const REFERENCES = Object.values(REFERENCES_BY_CHILD).flat();

export function listReferencesTo(table: TableName, rule: DeleteRule): Reference[] {
	return REFERENCES.filter(({ parentTable, onDelete }) => parentTable === table && onDelete === rule);
}

export function isParentTable(table: TableName): boolean {
	return REFERENCES.some(({ parentTable }) => parentTable === table);
}

function listParentIds(fields: RecordFields, { fieldName }: Reference): string[] {
	const value = fields[fieldName];
	return (Array.isArray(value) ? value : [value]).filter((id) => typeof id === "string");
}

/** Lists the records that `child` refers to. */
export function listParentKeys({ table, fields }: Child): ParentKey[] {
	// An import calls this several times for each record, and `flatMap` is slower.
	const keys: ParentKey[] = [];
	for (const reference of REFERENCES_BY_CHILD[table]) {
		for (const id of listParentIds(fields, reference))
			keys.push({ table: reference.parentTable, id, reference });
	}
	return keys;
}

export function listParentKeysByRule(child: Child, rule: DeleteRule): ParentKey[] {
	return listParentKeys(child).filter(({ reference }) => reference.onDelete === rule);
}

/** Returns `child` without its references to `parents`, none of which may be required. */
export function unlinkParents<Item extends Child>(child: Item, parents: ParentKey[]): Item {
	if (parents.length === 0) return child;
	const fields = { ...child.fields };
	for (const { id, reference } of parents) {
		const remainingIds = listParentIds(fields, reference).filter((parentId) => parentId !== id);
		fields[reference.fieldName] = reference.isList ? remainingIds : null;
	}
	return { ...child, fields };
}

import { isSameValue } from "@/contract/versions";

/**
 * Returns the entries of `edited` that differ from `original`. A form saves only these, so a field that
 * sync changed while the form was open keeps its newer value.
 */
export function pickChangedFields<Fields extends object>(
	original: Record<string, unknown>,
	edited: Partial<Fields>,
): Partial<Fields> {
	const changes: Partial<Fields> = {};
	for (const name in edited) {
		if (!isSameValue(edited[name], original[name])) changes[name] = edited[name];
	}
	return changes;
}

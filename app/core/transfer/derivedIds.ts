import { parse as parseUuid, v5 as hashToUuid } from "uuid";

import { sanitizeText } from "@/contract/text";

// Changing this namespace, or any caller's `keyParts`, makes every earlier import look new.
const IMPORT_NAMESPACE = parseUuid("5c1f0d0e-7a55-4b7e-9d38-2f6f3f1b8a64");
const UUID_VERSION_INDEX = 14;

// Native, unlike the conversion that `hashToUuid` applies to a string.
const textEncoder = new TextEncoder();

/** Equal `keyParts` give the same id on every device. */
export function deriveId(...keyParts: (string | number)[]): string {
	return hashToUuid(textEncoder.encode(sanitizeText(keyParts.join("\u001f"))), IMPORT_NAMESPACE);
}

/** True for a result of `deriveId`. A record that was created in the app has a random id, of version 4. */
export function isDerivedId(id: string): boolean {
	return id[UUID_VERSION_INDEX] === "5";
}

/** Returns a function that keeps an id's first occurrence and derives a distinct id for each repetition. */
export function createIdDisambiguator(): (id: string) => string {
	const occurrenceCounts = new Map<string, number>();
	return (id) => {
		const occurrenceIndex = occurrenceCounts.get(id) ?? 0;
		occurrenceCounts.set(id, occurrenceIndex + 1);
		return occurrenceIndex === 0 ? id : deriveId(id, occurrenceIndex);
	};
}

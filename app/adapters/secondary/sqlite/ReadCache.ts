import type { Sql } from "./sql";

/** Holds the latest value of each subquery, by its text. Reads that overlap share one promise. */
export class ReadCache {
	private readonly entries = new Map<string, { key: string; value: Promise<string> }>();

	getOrRead(accountId: string, { text, parameters }: Sql, readValue: () => Promise<string>): Promise<string> {
		const key = JSON.stringify([accountId, parameters]);
		const entry = this.entries.get(text);
		if (entry?.key === key) return entry.value;

		const value = readValue();
		this.entries.set(text, { key, value });
		value.catch(() => this.entries.delete(text));
		return value;
	}

	clear(): void {
		this.entries.clear();
	}
}

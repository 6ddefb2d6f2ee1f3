import type { Directory, File } from "expo-file-system";

export function deleteIfExists(entry: Directory | File): void {
	if (entry.exists) entry.delete();
}

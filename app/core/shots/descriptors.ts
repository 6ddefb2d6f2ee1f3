export const SUGGESTED_DESCRIPTOR_COUNT = 12;

const DEFAULT_DESCRIPTORS = [
	"sour",
	"bitter",
	"sweet",
	"fruity",
	"floral",
	"chocolate",
	"nutty",
	"syrupy",
	"watery",
	"astringent",
];

/** Keeps the first spelling of descriptors that differ only in case. */
function deduplicateDescriptors(descriptors: readonly string[]): string[] {
	const keys = descriptors.map((descriptor) => descriptor.toLowerCase());
	return descriptors.filter((descriptor, index) => keys.indexOf(descriptor.toLowerCase()) === index);
}

/** Appends the comma-separated descriptors in `text`. */
export function appendDescriptors(descriptors: readonly string[], text: string): string[] {
	const typedDescriptors = text.split(",").map((part) => part.trim());
	return deduplicateDescriptors([...descriptors, ...typedDescriptors.filter(Boolean)]);
}

/** Lists the chips to show. Selecting a suggestion does not move it. */
export function listDescriptorOptions(frequent: readonly string[], selected: readonly string[]): string[] {
	const suggestions = deduplicateDescriptors([...frequent, ...DEFAULT_DESCRIPTORS])
		.slice(0, SUGGESTED_DESCRIPTOR_COUNT)
		.map(
			(suggestion) => selected.find((text) => text.toLowerCase() === suggestion.toLowerCase()) ?? suggestion,
		);
	return [...new Set([...suggestions, ...selected])];
}

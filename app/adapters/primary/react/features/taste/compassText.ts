export function formatAxisValue(value: number): string {
	if (value === 0) return "0";
	return value > 0 ? `+${value}` : `−${-value}`;
}

export const MEGABYTE = 1000 * 1000;
export const GIGABYTE = 1000 * MEGABYTE;

export function formatByteCount(byteCount: number): string {
	return byteCount >= GIGABYTE ? `${byteCount / GIGABYTE} GB` : `${byteCount / MEGABYTE} MB`;
}

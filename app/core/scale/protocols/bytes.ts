export const ASCII_MINUS = 0x2d;

export function readBytes(bytes: DataView, startIndex: number, endIndex: number): number[] {
	return Array.from({ length: endIndex - startIndex }, (_, index) => bytes.getUint8(startIndex + index));
}

export function computeXor(bytes: number[]): number {
	return bytes.reduce((checksum, byte) => checksum ^ byte, 0);
}

export function appendXorChecksum(bytes: number[]): number[] {
	return [...bytes, computeXor(bytes)];
}

/** `byteCount` includes the checksum. */
export function hasXorChecksum(bytes: DataView, byteCount: number): boolean {
	return computeXor(readBytes(bytes, 0, byteCount)) === 0;
}

/** Most cells repeat within their column. The cache is unbounded, so keep the result only while one file is read. */
export function memoizeByCell(convertCell: (cell: string) => string): (cell: string) => string {
	const resultsByCell = new Map<string, string>();
	return (cell) => {
		const result = resultsByCell.get(cell) ?? convertCell(cell);
		resultsByCell.set(cell, result);
		return result;
	};
}

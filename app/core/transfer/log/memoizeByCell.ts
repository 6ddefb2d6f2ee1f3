/** Most cells repeat within their column. The cache is unbounded, so keep the result only while one file is read. */
export function memoizeByCell<Result>(convertCell: (cell: string) => Result): (cell: string) => Result {
	const resultsByCell = new Map<string, Result>();
	return (cell) => {
		const result = resultsByCell.get(cell) ?? convertCell(cell);
		resultsByCell.set(cell, result);
		return result;
	};
}

import { isSameValue } from "@/contract/versions";

it.each([
	{ left: [[1, 2]], right: [[1, 2]], isExpectedSame: true },
	{ left: [[1, 2]], right: [[2, 1]], isExpectedSame: false },
	{ left: { a: 1, b: [2] }, right: { b: [2], a: 1 }, isExpectedSame: true },
	{ left: { a: 1 }, right: { a: 1, b: 2 }, isExpectedSame: false },
	{ left: undefined, right: null, isExpectedSame: true },
	{ left: [], right: {}, isExpectedSame: false },
	{ left: [], right: [null], isExpectedSame: false },
	{ left: 0, right: null, isExpectedSame: false },
])("isSameValue($left, $right) is $isExpectedSame", ({ left, right, isExpectedSame }) => {
	expect(isSameValue(left, right)).toBe(isExpectedSame);
});

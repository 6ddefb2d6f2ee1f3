import { act, fireEvent, screen } from "@testing-library/react-native";

import { CodeField } from "@/app/adapters/primary/react/features/account/components/CodeField";
import { renderUi } from "@/test/support/app/renderUi";

const CODE = "482913";
const AUTOFILL_TEXTS = ["4", "48", "482", "4829", "48291", CODE];

/** Resolves to an array that collects each complete code. The sign-in screen submits every one of them. */
async function renderCodeField() {
	const completeCodes: string[] = [];
	await renderUi(<CodeField onChange={(code) => code.length === CODE.length && completeCodes.push(code)} />);
	return completeCodes;
}

function changeCellText(cellIndex: number, text: string) {
	fireEvent.changeText(screen.getAllByLabelText("6-digit code")[cellIndex]!, text);
}

describe("an autofill that types a digit at a time gives only the right code", () => {
	it("when the focus follows each digit", async () => {
		const completeCodes = await renderCodeField();
		[...CODE].forEach((digit, cellIndex) => changeCellText(cellIndex, digit));
		expect(completeCodes).toEqual([CODE]);
	});

	it.each([1, 2, 3, 6])("when the first cell receives %d of its digits per render", async (batchSize) => {
		const completeCodes = await renderCodeField();
		for (let start = 0; start < AUTOFILL_TEXTS.length; start += batchSize) {
			act(() => AUTOFILL_TEXTS.slice(start, start + batchSize).forEach((text) => changeCellText(0, text)));
		}
		expect(completeCodes).toEqual([CODE]);
	});

	it("when the focus moves in the middle of it", async () => {
		const completeCodes = await renderCodeField();
		for (const text of ["4", "48", "482"]) changeCellText(0, text);
		for (const text of ["9", "91", "913"]) changeCellText(3, text);
		expect(completeCodes).toEqual([CODE]);
	});
});

import { fireEventAsync, screen } from "@testing-library/react-native";

export async function pressButton(name: string | RegExp) {
	await fireEventAsync.press(await screen.findByRole("button", { name }));
}

export async function pressTab(name: string | RegExp) {
	await fireEventAsync.press(await screen.findByRole("tab", { name }));
}

export async function fillField(label: string, text: string) {
	await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

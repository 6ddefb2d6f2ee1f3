import type { Page } from "@playwright/test";

export function getButton(page: Page, name: string) {
	return page.getByRole("button", { name, exact: true });
}

export function pressButton(page: Page, name: string) {
	return getButton(page, name).click();
}

export function getTextField(page: Page, label: string) {
	return page.getByRole("textbox", { name: label, exact: true });
}

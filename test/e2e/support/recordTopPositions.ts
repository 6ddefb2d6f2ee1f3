import type { Page } from "@playwright/test";

/**
 * Returns a handle to the distinct top positions of the first visible element that matches `selector`, read after
 * each DOM change from now on.
 */
export function recordTopPositions(page: Page, selector: string) {
	return page.evaluateHandle((selector) => {
		const positions: number[] = [];
		new MutationObserver(() => {
			const top = [...document.querySelectorAll(selector)]
				.find((element) => element.checkVisibility({ opacityProperty: true }))
				?.getBoundingClientRect().top;
			if (top !== undefined && !positions.includes(top)) positions.push(top);
		}).observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
		return positions;
	}, selector);
}

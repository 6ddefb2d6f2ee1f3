import type { Page } from "@playwright/test";

/** Returns a handle to the counts of the input events that reach the page from now on. */
export function countInputEvents(page: Page) {
	return page.evaluateHandle(() => {
		const counts = { tapCount: 0, keystrokeCount: 0, scrollCount: 0 };
		addEventListener("pointerdown", () => counts.tapCount++, { capture: true });
		addEventListener("input", () => counts.keystrokeCount++, { capture: true });
		addEventListener("scroll", () => counts.scrollCount++, { capture: true });
		return counts;
	});
}

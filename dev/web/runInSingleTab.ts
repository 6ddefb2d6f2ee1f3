const NOTICE_DELAY_MS = 1000;

/**
 * A browser lets only one tab open the SQLite database. This calls `startApp` once no other tab runs the
 * app, and explains the wait until then.
 */
export function runInSingleTab(startApp: () => void) {
	const notice = document.createElement("p");
	notice.role = "alert";
	notice.textContent =
		"Pucknote is open in another tab. Close that tab to continue here, or use a private window as a second device.";
	notice.style.cssText =
		"position: fixed; inset: 40% 32px auto; font: 17px/1.5 system-ui; text-align: center";
	const noticeTimer = setTimeout(() => document.body.append(notice), NOTICE_DELAY_MS);

	void navigator.locks.request("pucknote", () => {
		clearTimeout(noticeTimer);
		notice.remove();
		startApp();
		// The lock is held until this promise settles or the tab closes.
		return new Promise<never>(() => {});
	});
}

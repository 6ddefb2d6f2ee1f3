import { STORAGE_KEYS } from "./storageKeys";

const NOTICE_DURATION_MS = 4000;

/** A request that a phone would answer with a screen of the operating system. */
export interface SystemCall {
	name: string;
	argument?: string;
}

/** Records `call` for browser tests, and shows `noticeText` in place of the system screen. */
export function recordSystemCall(call: SystemCall, noticeText: string) {
	const calls: SystemCall[] = JSON.parse(localStorage.getItem(STORAGE_KEYS.systemCalls) ?? "[]");
	localStorage.setItem(STORAGE_KEYS.systemCalls, JSON.stringify([...calls, call]));

	const notice = document.createElement("aside");
	notice.textContent = noticeText;
	notice.style.cssText = `
		position: fixed; inset: 16px 16px auto; z-index: 10000; padding: 12px 16px; border-radius: 14px;
		background: white; color: black; font: 14px system-ui; pointer-events: none`;
	document.body.append(notice);
	setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}

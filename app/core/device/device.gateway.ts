export interface ClockGateway {
	/** Milliseconds since the epoch by the device's clock, which may be wrong. */
	getTime(): number;
	/** Returns a function that cancels the timer. */
	startTimer(callback: () => void, delayMs: number): () => void;
	/** Resolves once pending renders and input have been handled. */
	waitForIdle(): Promise<void>;
}

export interface IdGateway {
	createId(): string;
}

export interface LocaleGateway {
	/** The ISO 4217 code for the device's region, if it has one. */
	getCurrencyCode(): string | null;
}

export interface RuntimeGateway {
	/** True when `Date` still uses a time zone that the system has left. */
	isTimeZoneStale(): boolean;
	/** Replaces the JavaScript runtime, within the same process. */
	reloadApp(): Promise<void>;
}

export interface SystemSettingsGateway {
	openAppSettings(): Promise<void>;
}

export interface ScreenLockGateway {
	/** Keeps the screen on until the returned function is called. */
	preventScreenLock(): () => void;
}

export interface ShareSheetGateway {
	shareText(text: string): Promise<void>;
}

export interface ClipboardGateway {
	copyText(text: string): Promise<void>;
}

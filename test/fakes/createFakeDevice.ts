import { randomUUID } from "node:crypto";

import { SimulatedScale } from "@/dev/standIns/SimulatedScale";

import { FakeClock } from "./FakeClock";
import { InMemoryDocuments } from "./InMemoryDocuments";
import { InMemoryAttachmentFiles } from "./InMemoryAttachmentFiles";

/** `DeviceGateways` whose state a test can set and inspect. */
export function createFakeDevice() {
	const attachmentFiles = new InMemoryAttachmentFiles();
	const clock = new FakeClock();
	return {
		bluetooth: new SimulatedScale(clock),
		clock,
		documents: new InMemoryDocuments(),
		ids: { createId: (): string => randomUUID() },
		locale: { getCurrencyCode: (): string | null => "EUR" },
		attachmentFiles,
		clipboard: {
			copiedTexts: [] as string[],
			async copyText(text: string) {
				this.copiedTexts.push(text);
			},
		},
		photoPicker: {
			pickedUri: null as string | null,
			interruptedUri: null as string | null,
			async pickPhoto() {
				return this.pickedUri;
			},
			async recoverInterruptedPhoto() {
				return this.interruptedUri;
			},
			async deleteTemporaryFiles() {
				for (const uri of attachmentFiles.files.keys()) {
					if (uri.startsWith("file:///cache/")) attachmentFiles.files.delete(uri);
				}
			},
		},
		runtime: {
			hasTimeZoneChanged: false,
			reloadCount: 0,
			isTimeZoneStale() {
				return this.hasTimeZoneChanged;
			},
			async reloadApp() {
				this.reloadCount += 1;
			},
		},
		screenLock: {
			isPrevented: false,
			preventScreenLock() {
				this.isPrevented = true;
				return () => void (this.isPrevented = false);
			},
		},
		sessionStorage: {
			serializedSession: null as string | null,
			async readSession() {
				return this.serializedSession;
			},
			async writeSession(serializedSession: string) {
				this.serializedSession = serializedSession;
			},
			async clearSession() {
				this.serializedSession = null;
			},
		},
		shareSheet: {
			sharedTexts: [] as string[],
			async shareText(text: string) {
				this.sharedTexts.push(text);
			},
		},
		systemSettings: {
			openCount: 0,
			async openAppSettings() {
				this.openCount += 1;
			},
		},
	};
}

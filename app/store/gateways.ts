import type { SessionStorageGateway } from "@/app/core/account/sessionStorage.gateway";
import type {
	ClipboardGateway,
	ClockGateway,
	IdGateway,
	ScreenLockGateway,
	ShareSheetGateway,
	SystemSettingsGateway,
} from "@/app/core/device/device.gateway";
import type { PhotoPermissionGateway, PhotoPickerGateway } from "@/app/core/photos/photoCapture.gateway";
import type { PhotoFilesGateway } from "@/app/core/photos/photoFiles.gateway";

/** The gateways that the operating system provides. An entry point hands them to the wiring. */
export interface DeviceGateways {
	clipboard: ClipboardGateway;
	clock: ClockGateway;
	ids: IdGateway;
	photoFiles: PhotoFilesGateway;
	photoPermission: PhotoPermissionGateway;
	photoPicker: PhotoPickerGateway;
	screenLock: ScreenLockGateway;
	sessionStorage: SessionStorageGateway;
	shareSheet: ShareSheetGateway;
	systemSettings: SystemSettingsGateway;
}

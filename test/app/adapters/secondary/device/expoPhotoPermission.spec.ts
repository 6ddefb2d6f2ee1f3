import {
	PermissionStatus,
	requestCameraPermissionsAsync,
	requestMediaLibraryPermissionsAsync,
} from "expo-image-picker";

import { expoPhotoPermission } from "@/app/adapters/secondary/device/expoPhotoPermission";

jest.mock("expo-image-picker");

const GRANTED = {
	status: PermissionStatus.GRANTED,
	granted: true,
	canAskAgain: true,
	expires: "never",
} as const;
const DENIED = {
	status: PermissionStatus.DENIED,
	granted: false,
	canAskAgain: false,
	expires: "never",
} as const;

describe("photo permission on a phone", () => {
	it("reports the camera and the library separately", async () => {
		jest.mocked(requestCameraPermissionsAsync).mockResolvedValue(DENIED);
		jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue(GRANTED);

		expect(await expoPhotoPermission.requestAccess("camera")).toBe(false);
		expect(await expoPhotoPermission.requestAccess("library")).toBe(true);
	});
});

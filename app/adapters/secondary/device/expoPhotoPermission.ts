import { requestCameraPermissionsAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";

import type { PhotoPermissionGateway } from "@/app/core/photos/photoCapture.gateway";

export const expoPhotoPermission: PhotoPermissionGateway = {
	async requestAccess(source) {
		const requestPermission =
			source === "camera" ? requestCameraPermissionsAsync : requestMediaLibraryPermissionsAsync;
		const { granted } = await requestPermission();
		return granted;
	},
};

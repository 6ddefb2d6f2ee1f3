import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest } from "expo/config-plugins";

const BUNDLE_ID = "app.pucknote.journal";
const GROUND_COLOR = "#0D0907";

/** Contact info, user content and identifiers. */
const COLLECTED_DATA_TYPES = ["Name", "EmailAddress", "PhotosorVideos", "OtherUserContent", "UserID"];

/** Apple's required-reason APIs that React Native and the Expo modules call, with their reason codes. */
const ACCESSED_API_REASONS = {
	DiskSpace: ["85F4.1", "E174.1"],
	FileTimestamp: ["0A2A.1", "3B52.1", "C617.1"],
	SystemBootTime: ["35F9.1"],
	UserDefaults: ["CA92.1"],
};

/** Declared by the project template or by a library, and unused by the app. */
const BLOCKED_ANDROID_PERMISSIONS = [
	"ACCESS_WIFI_STATE",
	"READ_EXTERNAL_STORAGE",
	"SYSTEM_ALERT_WINDOW",
	"USE_BIOMETRIC",
	"USE_FINGERPRINT",
];

/**
 * A Bluetooth scan needs location only up to Android 11. react-native-ble-manager's manifest declares it for every
 * version, and the library's config plugin does not override those entries.
 */
function limitLocationPermissions(config: ExpoConfig): ExpoConfig {
	return withAndroidManifest(config, (manifestConfig) => {
		const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
		const names = ["android.permission.ACCESS_COARSE_LOCATION", "android.permission.ACCESS_FINE_LOCATION"];
		manifest["uses-permission"] = [
			...(manifest["uses-permission"] ?? []).filter((entry) => !names.includes(entry.$["android:name"])),
			...names.map((name) => ({
				$: { "android:name": name, "android:maxSdkVersion": "30", "tools:node": "replace" },
			})),
		];
		return manifestConfig;
	});
}

/** Expo CLI sets NODE_ENV to "production" whenever it bundles for a release. */
function readApiUrl(): string | undefined {
	const apiUrl: string = process.env.API_URL?.trim() ?? "";
	const isHttps = /^https:\/\/[^?#\s]+$/.test(apiUrl) && URL.canParse(apiUrl);
	if (process.env.NODE_ENV === "production" && !isHttps) {
		throw new Error(
			`A release build requires API_URL to be an https:// address without a query, but it is "${apiUrl}".`,
		);
	}
	return apiUrl.replace(/\/+$/, "") || undefined;
}

export default function createAppConfig(): ExpoConfig {
	return limitLocationPermissions({
		name: "Pucknote",
		slug: "pucknote",
		scheme: "pucknote",
		version: "1.1.0",
		platforms: ["ios", "android"],
		orientation: "portrait",
		userInterfaceStyle: "dark",
		backgroundColor: GROUND_COLOR,
		icon: "./assets/icon.png",
		extra: { apiUrl: readApiUrl() },
		ios: {
			bundleIdentifier: BUNDLE_ID,
			buildNumber: "2",
			config: { usesNonExemptEncryption: false },
			infoPlist: {
				NSBluetoothAlwaysUsageDescription:
					"Pucknote uses Bluetooth to read the weight from your coffee scale.",
			},
			privacyManifests: {
				NSPrivacyTracking: false,
				NSPrivacyTrackingDomains: [],
				NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
					NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
					NSPrivacyCollectedDataTypeLinked: true,
					NSPrivacyCollectedDataTypeTracking: false,
					NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
				})),
				NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
					NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
					NSPrivacyAccessedAPITypeReasons: reasons,
				})),
			},
		},
		android: {
			package: BUNDLE_ID,
			versionCode: 2,
			allowBackup: false,
			adaptiveIcon: {
				foregroundImage: "./assets/adaptive-icon.png",
				monochromeImage: "./assets/monochrome-icon.png",
				backgroundColor: GROUND_COLOR,
			},
			blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
		},
		plugins: [
			// An app built with the iOS 27 SDK crashes at launch unless it adopts the UIScene life cycle.
			["expo-build-properties", { ios: { enableSceneSupport: true } }],
			[
				"expo-image-picker",
				{
					cameraPermission:
						"Pucknote uses the camera when you take a photo of a shot or a bag for your journal.",
					photosPermission:
						"Pucknote opens your photos when you choose one to add to a shot or a bag in your journal.",
					microphonePermission: false,
				},
			],
			["expo-secure-store", { faceIDPermission: false }],
			[
				"expo-splash-screen",
				{ image: "./assets/splash-icon.png", imageWidth: 120, backgroundColor: GROUND_COLOR },
			],
		],
	});
}

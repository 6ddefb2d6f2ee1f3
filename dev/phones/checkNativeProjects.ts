import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { cp, readFile, symlink } from "node:fs/promises";
import path from "node:path";

import { AndroidConfig } from "expo/config-plugins";

import { dependencies } from "@/package.json";

import { ROOT_DIRECTORY, runExpo } from "../expoCli";

const EXPECTED_IOS_PERMISSIONS = [
	"NSBluetoothAlwaysUsageDescription",
	"NSCameraUsageDescription",
	// Added by expo-dev-client, whose build phase removes it from a release.
	"NSLocalNetworkUsageDescription",
	// Never requested. The App Store requires it because the image libraries link PhotoKit.
	"NSPhotoLibraryUsageDescription",
];

/** What a Bluetooth scale needs up to Android 11 (API level 30). */
const LEGACY_BLUETOOTH_PERMISSIONS = [
	"android.permission.ACCESS_COARSE_LOCATION",
	"android.permission.ACCESS_FINE_LOCATION",
	"android.permission.BLUETOOTH",
	"android.permission.BLUETOOTH_ADMIN",
];

const EXPECTED_ANDROID_PERMISSIONS = [
	...LEGACY_BLUETOOTH_PERMISSIONS,
	"android.permission.ACCESS_NETWORK_STATE",
	"android.permission.BLUETOOTH_CONNECT",
	"android.permission.BLUETOOTH_SCAN",
	"android.permission.CAMERA",
	"android.permission.INTERNET",
	"android.permission.VIBRATE",
	// The image picker requests this for the camera up to Android 9.
	"android.permission.WRITE_EXTERNAL_STORAGE",
];

async function checkIosProject(projectDirectory: string) {
	const infoPlist = await readFile(path.join(projectDirectory, "ios/Pucknote/Info.plist"), "utf8");
	assert.deepEqual(new Set(infoPlist.match(/\w+UsageDescription/g)), new Set(EXPECTED_IOS_PERMISSIONS));
	assert.doesNotMatch(infoPlist, /UIBackgroundModes|<key>NSAllowsArbitraryLoads<\/key>\s*<true\/>/);

	const appDelegate = await readFile(path.join(projectDirectory, "ios/Pucknote/AppDelegate.swift"), "utf8");
	assert.match(infoPlist, /<key>UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</);
	assert.match(appDelegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);

	const privacyManifest = await readFile(
		path.join(projectDirectory, "ios/Pucknote/PrivacyInfo.xcprivacy"),
		"utf8",
	);
	assert.match(privacyManifest, /<key>NSPrivacyTracking<\/key>\s*<false\/>/);
}

async function checkAndroidProject(projectDirectory: string) {
	const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;
	const appManifest = await readAndroidManifestAsync(
		path.join(projectDirectory, "android/app/src/main/AndroidManifest.xml"),
	);
	assert.equal(getMainApplicationOrThrow(appManifest).$["android:allowBackup"], "false");

	// Gradle merges in each library's manifest, less the entries that the app marks as removed.
	const libraryManifestPaths = Object.keys(dependencies)
		.map((name) => path.join(ROOT_DIRECTORY, "node_modules", name, "android/src/main/AndroidManifest.xml"))
		.filter(existsSync);
	const manifests = [appManifest, ...(await Promise.all(libraryManifestPaths.map(readAndroidManifestAsync)))];
	const entries = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);
	const permissions = new Set(entries.map((entry) => entry.$["android:name"]));
	for (const entry of entries) {
		if (entry.$["tools:node"] === "remove") permissions.delete(entry.$["android:name"]);
	}
	assert.deepEqual(permissions, new Set(EXPECTED_ANDROID_PERMISSIONS));

	// The app's entry is first, and takes precedence over a library's.
	const findAttributes = (name: string): Record<string, string | undefined> | undefined =>
		entries.find((entry) => entry.$["android:name"] === name)?.$;
	for (const name of LEGACY_BLUETOOTH_PERMISSIONS) {
		assert.equal(findAttributes(name)?.["android:maxSdkVersion"], "30", `${name} must have maxSdkVersion 30`);
	}
	const scanAttributes = findAttributes("android.permission.BLUETOOTH_SCAN");
	assert.equal(scanAttributes?.["android:usesPermissionFlags"], "neverForLocation");
}

/** Generates both native projects in `projectDirectory`, and checks their permissions and the iOS life cycle. */
export async function checkNativeProjects(projectDirectory: string): Promise<void> {
	for (const entryName of ["app.config.ts", "assets", "package.json"]) {
		await cp(path.join(ROOT_DIRECTORY, entryName), path.join(projectDirectory, entryName), {
			recursive: true,
		});
	}
	await symlink(path.join(ROOT_DIRECTORY, "node_modules"), path.join(projectDirectory, "node_modules"));
	await runExpo(["prebuild", "--no-install"], { projectDirectory });

	await checkIosProject(projectDirectory);
	await checkAndroidProject(projectDirectory);
	console.log("Both projects declare only the expected permissions, and iOS adopts the scene life cycle.");
}

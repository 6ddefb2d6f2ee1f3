import { version as reanimatedVersion } from "react-native-reanimated/package.json";

// Expo names 4.5.1, which can put an open sheet back off-screen after a pause (react-native-reanimated#9574).
it("installs Reanimated 4.5.3 or later", () => {
	expect(reanimatedVersion.localeCompare("4.5.3", "en", { numeric: true })).toBeGreaterThanOrEqual(0);
});

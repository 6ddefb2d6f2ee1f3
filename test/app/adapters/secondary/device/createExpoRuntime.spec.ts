import { createExpoRuntime } from "@/app/adapters/secondary/device/createExpoRuntime";

let mockTimeZone: string;
jest.mock("expo-localization", () => ({ getCalendars: () => [{ timeZone: mockTimeZone }] }));

it.each([
	["Asia/Tokyo", true],
	["Europe/Berlin", false],
])("after a start in Europe/Berlin, isTimeZoneStale in %s is %s", (timeZone, expected) => {
	mockTimeZone = "Europe/Berlin";
	const runtime = createExpoRuntime();
	mockTimeZone = timeZone;
	expect(runtime.isTimeZoneStale()).toBe(expected);
});

import createAppConfig from "@/app.config";
import { colors } from "@/app/adapters/primary/react/theme/colors";

function loadConfig(NODE_ENV: "development" | "production", API_URL?: string) {
	jest.replaceProperty(process, "env", { NODE_ENV, API_URL });
	return createAppConfig();
}

afterEach(() => jest.restoreAllMocks());

describe("the API address", () => {
	it.each([
		undefined,
		"",
		"http://pucknote.example.com",
		"pucknote.example.com",
		"https://",
		"https://pucknote.example.com/?debug=1",
	])("is refused by a release build when it is %p", (apiUrl) => {
		expect(() => loadConfig("production", apiUrl)).toThrow(
			"A release build requires API_URL to be an https:// address",
		);
	});

	it("reaches the app without a trailing slash", () => {
		expect(loadConfig("production", "https://pucknote.example.com/").extra).toEqual({
			apiUrl: "https://pucknote.example.com",
		});
	});

	it("may use HTTP in a development build", () => {
		expect(loadConfig("development", "http://localhost:3000").extra).toEqual({
			apiUrl: "http://localhost:3000",
		});
	});
});

describe("the iOS privacy manifest", () => {
	it.each(["Name", "EmailAddress", "PhotosorVideos", "OtherUserContent", "UserID"])(
		"declares %s as linked to the account and not used for tracking",
		(type) => {
			expect(loadConfig("development").ios?.privacyManifests?.NSPrivacyCollectedDataTypes).toContainEqual(
				expect.objectContaining({
					NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
					NSPrivacyCollectedDataTypeLinked: true,
					NSPrivacyCollectedDataTypeTracking: false,
				}),
			);
		},
	);
});

describe("the native background", () => {
	it("is the theme's ground colour", () => {
		expect(loadConfig("development").backgroundColor).toBe(colors.ground);
	});
});

import { inferDial } from "@/app/core/grinders/inferDial";
import { listRecentSettings } from "@/app/core/grinders/recentSettings";

it("lists each position once, newest first", () => {
	const settings = ["9", "10", "9.", "9,0", "11", "12"];
	expect(listRecentSettings(inferDial(settings), settings)).toEqual(["9", "10", "11"]);
});

it("omits a setting outside the dial's range", () => {
	const settings = ["22", "1.8"];
	expect(listRecentSettings(inferDial(settings, { dial_max: "3" }), settings)).toEqual(["1.8"]);
});

it("lists free text", () => {
	const settings = ["fine", "finer", "fine"];
	expect(listRecentSettings(inferDial(settings), settings)).toEqual(["fine", "finer"]);
});

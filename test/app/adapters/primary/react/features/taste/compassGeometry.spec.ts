import fc from "fast-check";

import {
	findNearestPoint,
	getPlotPosition,
} from "@/app/adapters/primary/react/features/taste/compassGeometry";

it("selects the point that is drawn under the finger", () => {
	const axisValue = fc.integer({ min: -5, max: 5 });
	fc.assert(
		fc.property(axisValue, axisValue, fc.integer({ min: 40, max: 400 }), (extraction, strength, size) => {
			const point = { extraction, strength };
			expect(findNearestPoint(getPlotPosition(point, size), size)).toEqual(point);
		}),
	);
});

it("clamps a drag beyond the top left corner to under-extracted and strong", () => {
	expect(findNearestPoint({ x: -50, y: -50 }, 300)).toEqual({ extraction: -5, strength: 5 });
});

it("snaps a tap 15 px from the centre to the centre", () => {
	expect(findNearestPoint({ x: 165, y: 150 }, 300)).toEqual({ extraction: 0, strength: 0 });
});

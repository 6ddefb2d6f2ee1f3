import { render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { FigureRow } from "@/app/adapters/primary/react/ui/FigureRow";

const FIGURES = [
	{ label: "In the bag", value: 0, unit: "g" },
	{ label: "Frozen", value: "7 × 18", unit: "g" },
];

it.each([
	[1, 8],
	[2, 16],
])("at fontScale %d, separates its figures by at least %d points", (fontScale, expectedGap) => {
	jest.spyOn(Dimensions, "get").mockReturnValue({ width: 390, height: 844, scale: 3, fontScale });

	render(<FigureRow figures={FIGURES} />);

	expect(screen.root).toHaveStyle({ columnGap: expectedGap });
});

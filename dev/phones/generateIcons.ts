import path from "node:path";

import sharp from "sharp";

import { colors } from "@/app/adapters/primary/react/theme/colors";

import { ROOT_DIRECTORY } from "../expoCli";

const IMAGE_PIXELS = 1024;
const MARK_DIAMETER = 84;

/** Android guarantees only the central 66 of an adaptive icon's 108 dp to be visible. */
const ADAPTIVE_MARK_FRACTION = 0.5;

function drawMark({ ring, centre, dot }: Record<"ring" | "centre" | "dot", string>) {
	return `
		<circle r="28" fill="${centre}"/>
		<circle r="34.5" fill="none" stroke="${ring}" stroke-width="15"/>
		<path d="M0-21v42M-21 0h42" stroke="${ring}" stroke-width="2" stroke-linecap="round"/>
		<circle cx="10" cy="-10" r="5.5" fill="${dot}"/>`;
}

/** Centres `mark` on a transparent square, at `markFraction` of its width. */
function renderImage(mark: string, markFraction: number) {
	const extent = MARK_DIAMETER / markFraction;
	const viewBox = [-extent / 2, -extent / 2, extent, extent].join(" ");
	const size = `width="${IMAGE_PIXELS}" height="${IMAGE_PIXELS}"`;
	return sharp(
		Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="${viewBox}">${mark}</svg>`),
	);
}

const colorMark = drawMark({ ring: colors.copper, centre: colors.onCopper, dot: colors.crema });
const monochromeMark = drawMark({ ring: "white", centre: "none", dot: "white" });

const imagesByFileName = {
	// The App Store rejects an icon with an alpha channel.
	"icon.png": renderImage(colorMark, 0.72).flatten({ background: colors.ground }),
	"adaptive-icon.png": renderImage(colorMark, ADAPTIVE_MARK_FRACTION),
	"monochrome-icon.png": renderImage(monochromeMark, ADAPTIVE_MARK_FRACTION),
	"splash-icon.png": renderImage(colorMark, 1),
};

for (const [fileName, image] of Object.entries(imagesByFileName)) {
	void image.png({ compressionLevel: 9 }).toFile(path.join(ROOT_DIRECTORY, "assets", fileName));
}

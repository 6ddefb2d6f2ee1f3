import sharp from "sharp";

interface CupPhotoOptions {
	width?: number;
	height?: number;
	cremaColor?: string;
}

/** Draws an espresso seen from above, as a JPEG. */
export function drawCupPhoto({ width = 1200, height = 900, cremaColor = "#D9924C" }: CupPhotoOptions = {}) {
	const svg = `
		<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
			viewBox="-600 -450 1200 900" preserveAspectRatio="xMidYMid slice">
			<radialGradient id="table" r="0.75">
				<stop stop-color="#56402F"/><stop offset="1" stop-color="#1F1611"/>
			</radialGradient>
			<radialGradient id="shadow">
				<stop offset="0.8" stop-opacity="0.45"/><stop offset="1" stop-opacity="0"/>
			</radialGradient>
			<linearGradient id="porcelain" x2="1" y2="1">
				<stop stop-color="#FBF7F0"/><stop offset="1" stop-color="#CFC3B4"/>
			</linearGradient>
			<radialGradient id="crema" fx="0.56" fy="0.58">
				<stop stop-color="${cremaColor}"/><stop offset="0.8" stop-color="#A5571F"/>
				<stop offset="1" stop-color="#4A210B"/>
			</radialGradient>
			<rect x="-600" y="-450" width="1200" height="900" fill="url(#table)"/>
			<circle cx="16" cy="22" r="420" fill="url(#shadow)"/>
			<circle r="380" fill="url(#porcelain)"/>
			<circle cx="14" cy="20" r="290" fill="url(#shadow)"/>
			<rect x="230" y="-34" width="130" height="68" rx="32" fill="#FBF7F0" transform="rotate(28)"/>
			<circle r="258" fill="#FBF7F0"/>
			<circle r="232" fill="url(#porcelain)" transform="rotate(180)"/>
			<circle r="208" fill="url(#crema)"/>
		</svg>`;
	return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

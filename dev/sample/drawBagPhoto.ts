import sharp from "sharp";

/** Draws a bag of coffee on a counter, as a JPEG. */
export function drawBagPhoto() {
	const svg = `
		<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="1000" viewBox="0 0 100 100">
			<rect width="100" height="100" fill="#56402F"/>
			<rect y="76" width="100" height="24" fill="#2E2118"/>
			<path d="M25 10h50l4 80H21z" fill="#F1E6D3"/>
			<path d="M25 10h50l.4 8H24.6z" fill="#D9C9AE"/>
			<rect x="31" y="34" width="38" height="44" rx="2" fill="#27496B"/>
			<circle cx="50" cy="52" r="9" fill="#DB7C45"/>
			<path d="M31 60q9.5-7 19 0t19 0v12H31z" fill="#93AEC4"/>
		</svg>`;
	return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

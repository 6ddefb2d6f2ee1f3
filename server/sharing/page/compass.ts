import { COMPASS_EXTENT, type CompassPoint } from "@/contract/compass";
import { compileTemplate } from "@/server/html";

const STEP_PIXELS = 22;
const GRID_OFFSETS = Array.from(
	{ length: 2 * COMPASS_EXTENT + 1 },
	(_, index) => (index - COMPASS_EXTENT) * STEP_PIXELS,
);
// With round caps, each zero-length segment draws as a dot.
const GRID_PATH = GRID_OFFSETS.flatMap((x) => GRID_OFFSETS.map((y) => `M${x} ${y}h0`)).join("");

const renderSvg = compileTemplate<{ description: string; colorClass: string; x: number; y: number }>(`
<svg class="compass" viewBox="-145 -145 290 290" role="img" aria-label="<%= it.description %>">
	<g class="grid" stroke="currentColor" stroke-linecap="round">
		<path d="${GRID_PATH}" stroke-width="2"/>
		<path d="M-110 0H110M0-110V110" opacity="0.6"/>
	</g>
	<circle class="balanced" r="12" fill-opacity="0.14" stroke="currentColor" stroke-opacity="0.5"/>
	<text y="-123">STRONG</text>
	<text y="131">WEAK</text>
	<text class="under" y="-123" transform="rotate(-90)">SOUR</text>
	<text class="over" y="-123" transform="rotate(90)">BITTER</text>
	<g class="<%= it.colorClass %>" transform="translate(<%= it.x %> <%= it.y %>)">
		<circle r="16" opacity="0.2"/>
		<circle r="9"/>
	</g>
</svg>`);

function getColorClass({ extraction, strength }: CompassPoint): string {
	if (extraction !== 0) return extraction < 0 ? "under" : "over";
	return strength === 0 ? "balanced" : "neutral";
}

export function renderCompass(point: CompassPoint): string {
	const { extraction, strength } = point;
	return renderSvg({
		description: `Taste compass: extraction ${extraction} and strength ${strength}, each from -${COMPASS_EXTENT} to ${COMPASS_EXTENT}`,
		colorClass: getColorClass(point),
		x: extraction * STEP_PIXELS,
		y: -strength * STEP_PIXELS,
	});
}

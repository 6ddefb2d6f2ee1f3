import { formatDecimal } from "@/contract/decimal";
import { describeCurve, formatCurveFigures, listCurveSamples, summarizeCurve } from "@/contract/weightCurve";
import { compileTemplate } from "@/server/html";

import type { SharedShot } from "../sharedShot";

// In the units of the SVG's viewBox.
const PLOT = { left: 2, right: 318, top: 18, bottom: 130 };

interface CurveCard {
	figures: string;
	description: string;
	points: string;
	maxGrams: string;
	durationSeconds: number;
}

const renderCard = compileTemplate<CurveCard>(`
<section class="card">
	<div class="card-heading">
		<h2 class="eyebrow">Weight</h2>
		<p class="curve-figures"><%= it.figures %></p>
	</div>
	<svg class="curve" viewBox="0 0 320 150" role="img" aria-label="Weight over time: <%= it.description %>">
		<polygon points="${PLOT.left},${PLOT.bottom} <%= it.points %> ${PLOT.right},${PLOT.bottom}"/>
		<path d="M0 ${PLOT.top}H320M0 ${PLOT.bottom}H320"/>
		<polyline points="<%= it.points %>"/>
		<text y="12"><%= it.maxGrams %> g</text>
		<text y="147">0 s</text>
		<text x="320" y="147" text-anchor="end"><%= it.durationSeconds %> s</text>
	</svg>
</section>`);

/** Returns an empty string when the shot has no curve. */
export function renderCurveCard({ shot, curve }: SharedShot): string {
	if (!curve) return "";
	const { durationSeconds, maxGrams } = summarizeCurve(curve);
	const points = listCurveSamples(curve).map(({ timeSeconds, grams }) => {
		const x = PLOT.left + (timeSeconds / durationSeconds) * (PLOT.right - PLOT.left);
		const y = PLOT.bottom - (grams / maxGrams) * (PLOT.bottom - PLOT.top);
		return `${x.toFixed(1)},${y.toFixed(1)}`;
	});
	return renderCard({
		figures: formatCurveFigures(curve, shot.first_drip_s),
		description: describeCurve(curve),
		points: points.join(" "),
		maxGrams: formatDecimal(maxGrams),
		durationSeconds: Math.round(durationSeconds),
	});
}

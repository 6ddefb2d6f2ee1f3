import { formatCompassLabel, getCompassPoint } from "@/contract/compass";
import { SHOT_RANGES } from "@/contract/shot";
import { compileTemplate } from "@/server/html";

import type { SharedShot } from "../sharedShot";
import { renderCompass } from "./compass";

interface TasteCard extends Pick<SharedShot["shot"], "rating" | "descriptors" | "notes"> {
	maxRating: number;
	compass: { label: string; html: string } | null;
}

const renderCard = compileTemplate<TasteCard>(`
<section class="card">
	<div class="card-heading">
		<h2 class="eyebrow">Taste</h2>
		<% if (it.rating) { %>
			<div class="rating" role="img" aria-label="Rated <%= it.rating %> out of <%= it.maxRating %>">
				<% for (let star = 1; star <= it.maxRating; star++) { %>
					<svg viewBox="0 0 24 24" class="<%= star <= it.rating ? "filled" : "" %>"><path d="m12 3 2.8 5.8 6.2.8-4.5 4.4 1.1 6.2-5.6-3-5.6 3L7.5 14 3 9.6l6.2-.8z"/></svg>
				<% } %>
			</div>
		<% } %>
	</div>
	<% if (it.compass) { %>
		<p class="taste-label"><%= it.compass.label %></p>
		<%~ it.compass.html %>
	<% } %>
	<% if (it.descriptors.length > 0) { %>
		<ul class="pills">
			<% for (const descriptor of it.descriptors) { %><li dir="auto"><%= descriptor %></li><% } %>
		</ul>
	<% } %>
	<% if (it.notes) { %><p class="notes" dir="auto"><%= it.notes %></p><% } %>
</section>`);

/** Returns an empty string when the shot has no taste recorded. */
export function renderTasteCard(shot: SharedShot["shot"]): string {
	const { rating, descriptors, notes } = shot;
	const point = getCompassPoint(shot);
	if (!point && !rating && !notes && descriptors.length === 0) return "";
	const compass = point && { label: formatCompassLabel(point), html: renderCompass(point) };
	return renderCard({ rating, maxRating: SHOT_RANGES.rating.max, compass, descriptors, notes });
}

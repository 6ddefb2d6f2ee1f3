import { formatDecimal } from "@/contract/decimal";
import { formatRatio } from "@/contract/ratio";
import { formatShotTime, getTimeLabel } from "@/contract/shot";
import { formatTemperature, TEMPERATURE_UNITS } from "@/contract/temperature";
import { compileTemplate } from "@/server/html";

import type { SharedShot } from "../sharedShot";
import { renderCurveCard } from "./curveCard";
import { renderCoffeeCard, renderEquipmentCard } from "./detailCards";
import { renderLayout } from "./layout";
import { renderTasteCard } from "./tasteCard";

interface ShotContent {
	bag: SharedShot["bag"];
	recipe: ReturnType<typeof formatRecipe>;
	photoUrl: string | null;
	curveHtml: string;
	tasteHtml: string;
	detailsHtml: string;
}

const renderContent = compileTemplate<ShotContent>(`
<div class="columns">
	<div class="column">
		<section class="card">
			<div>
				<p class="eyebrow roaster" dir="auto"><%= it.bag.roaster %></p>
				<h1 dir="auto"><%= it.bag.name %></h1>
			</div>
			<dl class="figures">
				<div><dt>Dose</dt><dd><%= it.recipe.dose %><small>g</small></dd></div>
				<div><dt>Yield</dt><dd><%= it.recipe.yield %><small>g</small></dd></div>
				<div><dt>Ratio</dt><dd class="ratio"><%= it.recipe.ratio %></dd></div>
				<div><dt><%= it.recipe.timeLabel %></dt><dd><%= it.recipe.time %><small>s</small></dd></div>
			</dl>
			<ul class="pills">
				<li>Grind <%= it.recipe.grind %></li>
				<% if (it.recipe.temperature) { %><li>Temperature <%= it.recipe.temperature %></li><% } %>
			</ul>
		</section>
		<%~ it.curveHtml %>
		<%~ it.tasteHtml %>
	</div>
	<% if (it.photoUrl || it.detailsHtml) { %>
		<div class="column">
			<% if (it.photoUrl) { %><img class="photo" src="<%= it.photoUrl %>" alt="Photo of the shot"><% } %>
			<%~ it.detailsHtml %>
		</div>
	<% } %>
</div>`);

/** The viewer has no account, and therefore no preferred unit. */
function formatTemperatureInAllUnits(celsius: number): string {
	return TEMPERATURE_UNITS.map((unit) => formatTemperature(celsius, unit)).join(" · ");
}

function formatRecipe(shot: SharedShot["shot"]) {
	return {
		dose: formatDecimal(shot.dose_g),
		yield: formatDecimal(shot.yield_g),
		ratio: formatRatio(shot),
		timeLabel: getTimeLabel(shot),
		time: formatDecimal(shot.time_s),
		grind: shot.grind,
		temperature: shot.temp_c === null ? null : formatTemperatureInAllUnits(shot.temp_c),
	};
}

export function renderShotPage(basePath: string, token: string, sharedShot: SharedShot): string {
	const { shot, bag, equipment, frozenPortion, hasPhoto } = sharedShot;
	const recipe = formatRecipe(shot);
	return renderLayout({
		basePath,
		title: `${bag.name} by ${bag.roaster}`,
		description: `${recipe.dose} → ${recipe.yield} g · ${recipe.ratio} · ${formatShotTime(shot)}`,
		contentHtml: renderContent({
			bag,
			recipe,
			photoUrl: hasPhoto ? `${basePath}/s/${token}/photo` : null,
			curveHtml: renderCurveCard(sharedShot),
			tasteHtml: renderTasteCard(shot),
			detailsHtml: renderCoffeeCard(bag, frozenPortion) + renderEquipmentCard(equipment),
		}),
	});
}

export const STYLESHEET = `
:root {
	color-scheme: dark;
	--ground: #0d0907;
	--card: #19120e;
	--raised: #251b15;
	--line: #35281f;
	--edge: #75645a;
	--ink: #f6eee4;
	--soft: #bfae9f;
	--faint: #9c8b7e;
	--copper: #db7c45;
	--crema: #edb873;
	--under: #d9cb5c;
	--over: #c98bb0;
	--balanced: #62be98;
}

* { box-sizing: border-box; margin: 0; padding: 0; min-width: 0; }

body {
	display: flex;
	flex-direction: column;
	max-width: 36rem;
	min-height: 100dvh;
	margin: 0 auto;
	padding: 0 16px;
	background: var(--ground);
	color: var(--ink);
	font: 500 0.9375rem/1.5 "Manrope Variable", system-ui, sans-serif;
	overflow-wrap: anywhere;
}

header { display: flex; align-items: center; gap: 10px; padding: 20px 0 16px; font-size: 1.125rem; font-weight: 800; }
main { flex: 1; }
footer { padding: 28px 0; color: var(--faint); font-size: 0.8125rem; text-align: center; }
h1 { font-size: 1.625rem; font-weight: 800; letter-spacing: -0.02em; line-height: 1.2; }
dt { color: var(--faint); font-size: 0.8125rem; }

.columns, .column { display: grid; gap: 12px; align-content: start; }
.card { display: grid; gap: 14px; padding: 16px; border: 1px solid var(--line); border-radius: 18px; background: var(--card); }
.eyebrow { color: var(--faint); font-size: 0.75rem; font-weight: 800; letter-spacing: 0.08em; text-transform: uppercase; }
.roaster { margin-bottom: 4px; color: var(--crema); }

.figures { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 8px 14px; }
.figures dd { font-size: 1.625rem; font-weight: 800; font-variant-numeric: tabular-nums; line-height: 1.3; }
.figures small { margin-left: 2px; color: var(--faint); font-size: 0.875rem; font-weight: 700; }
.ratio { color: var(--crema); }

.pills { display: flex; flex-wrap: wrap; gap: 6px; list-style: none; }
.pills li { padding: 4px 12px; border-radius: 14px; background: var(--raised); color: var(--soft); font-size: 0.8125rem; font-weight: 700; }

.card-heading { display: flex; align-items: center; justify-content: space-between; gap: 12px; }
.rating { display: flex; gap: 2px; }
.rating svg { width: 20px; height: 20px; fill: none; stroke: var(--edge); stroke-width: 1.5; stroke-linejoin: round; }
.rating .filled { fill: var(--crema); stroke: var(--crema); }
.taste-label { font-size: 1.125rem; font-weight: 700; }
.notes { color: var(--soft); white-space: pre-wrap; }

.curve-figures { color: var(--faint); font-size: 0.8125rem; }
.curve { width: 100%; fill: var(--faint); font-size: 11px; }
.curve path { stroke: var(--line); }
.curve polygon { fill: var(--copper); fill-opacity: 0.15; }
.curve polyline { fill: none; stroke: var(--copper); stroke-width: 3; stroke-linecap: round; stroke-linejoin: round; }

.compass { width: 100%; max-height: 300px; border-radius: 14px; background: var(--raised); color: var(--faint); fill: currentColor; }
.compass text { font-size: 11px; font-weight: 800; letter-spacing: 0.08em; text-anchor: middle; }
.compass .grid { color: var(--edge); }
.under { color: var(--under); }
.over { color: var(--over); }
.balanced { color: var(--balanced); }
.neutral { color: var(--crema); }

.details div { display: flex; align-items: baseline; justify-content: space-between; gap: 16px; }
.details div + div { margin-top: 10px; padding-top: 10px; border-top: 1px solid var(--line); }
.details dt { flex: none; }
.details dd { font-weight: 700; text-align: right; }

.photo { width: 100%; max-height: 36rem; border: 1px solid var(--line); border-radius: 18px; background: var(--card); object-fit: contain; }

.message { display: grid; gap: 12px; justify-items: center; padding: 20vh 8px 0; text-align: center; text-wrap: balance; }
.message svg { width: 72px; height: 72px; margin-bottom: 8px; padding: 20px; border-radius: 50%; background: var(--raised); fill: none; stroke: var(--crema); stroke-width: 1.6; stroke-linecap: round; }
.message p { color: var(--soft); }

@media (min-width: 52rem) {
	body:has(.column + .column) { max-width: 60rem; }
	.columns:has(.column + .column) { grid-template-columns: 6fr 5fr; }
	.columns, .column { gap: 16px; }
	header { padding: 40px 0 24px; }
	h1, .figures dd { font-size: 2rem; }
	.card { padding: 24px; }
}
`;

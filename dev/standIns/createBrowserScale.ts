import { systemClock } from "@/app/adapters/secondary/device/systemClock";

import { SimulatedScale } from "./SimulatedScale";

const OUTAGE_DURATION_MS = 10_000;

/** While the app is connected to the scale, a menu over the screen's header acts on it. */
export function createBrowserScale(): SimulatedScale {
	const scale = new SimulatedScale(systemClock);
	const actions: Record<string, () => void> = {
		"Weigh beans": () => scale.setLoad(18.2),
		"Set down a cup": () => scale.setLoad(112),
		"Start the pump": () => scale.startPump(),
		"Lift the cup": () => scale.setLoad(0),
		"Drop the link": () => {
			scale.setPower(false);
			setTimeout(() => scale.setPower(true), OUTAGE_DURATION_MS);
		},
	};

	const menu = document.createElement("select");
	menu.ariaLabel = "Simulated scale";
	menu.style.cssText = "position: fixed; top: 24px; right: 66px; z-index: 10000; width: 60px; height: 28px";
	menu.append(...["Scale", ...Object.keys(actions)].map((label) => new Option(label)));
	menu.addEventListener("change", () => {
		actions[menu.value]?.();
		menu.selectedIndex = 0;
	});
	scale.onLinkChange = () => (scale.isLinked ? document.body.append(menu) : menu.remove());
	return scale;
}

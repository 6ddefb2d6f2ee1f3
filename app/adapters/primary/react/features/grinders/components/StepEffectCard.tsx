import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { WrapRow } from "@/app/adapters/primary/react/ui/WrapRow";
import type { GrinderCurve } from "@/app/core/dialIn/grinderCurve";
import type { Dial } from "@/app/core/grinders/dial.model";
import { formatCount } from "@/contract/counts";
import { formatDecimal } from "@/contract/decimal";

import { describeAdjustment } from "../grinderText";
import { GrinderChart } from "./GrinderChart";

const TITLE = "What a step does";
/** With fewer shots, the curve owes much of its slope to the model's prior. */
const MIN_RELIABLE_SHOT_COUNT = 8;

const FREE_TEXT_MESSAGE =
	"Free text has no steps to measure, so advice says finer or coarser without a setting. If your dial reads like one of those below, choose it.";
const FEW_SHOTS_MESSAGE = "Time shots at two different settings to see how many seconds a step is worth.";

export function StepEffectCard({ dial, curve }: { dial: Dial; curve: GrinderCurve | null }) {
	if (!curve) {
		return (
			<Card aria-label={TITLE}>
				<Eyebrow role="heading">{TITLE}</Eyebrow>
				<Text tone="soft">{dial.notation === "text" ? FREE_TEXT_MESSAGE : FEW_SHOTS_MESSAGE}</Text>
			</Card>
		);
	}
	const shotCount = curve.points.length;
	return (
		<Card aria-label={TITLE}>
			<WrapRow variant="heading">
				<Eyebrow role="heading">{TITLE}</Eyebrow>
				<Text variant="caption" tone="faint">
					{formatDecimal(curve.dose_g, 1)} → {formatDecimal(curve.yield_g, 0)} g, adjusted for each bag
				</Text>
			</WrapRow>
			<Text variant="subheading">{describeAdjustment(dial, curve.adjustment)}</Text>
			<GrinderChart dial={dial} {...curve} />
			{(shotCount < MIN_RELIABLE_SHOT_COUNT || !curve.isDirectionKnown) && (
				<Text variant="caption" tone="faint">
					A rough estimate from {formatCount(shotCount, "timed shot")}. It improves as you try more settings.
				</Text>
			)}
		</Card>
	);
}

import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import { alignCurve } from "@/app/core/curves/alignCurve";
import type { Shot } from "@/app/core/shots/shots.gateway";

import { useShotCurve } from "../viewModels/useShotCurve";
import { CurveChart } from "./CurveChart";

export function CurveComparisonCard({ left, right }: { left: Shot; right: Shot }) {
	const leftCurve = useShotCurve(left).curve;
	const rightCurve = useShotCurve(right).curve;
	if (!leftCurve && !rightCurve) return null;
	return (
		<Card aria-label="Weight">
			<Eyebrow>{rightCurve ? "Weight" : "Weight of the left shot"}</Eyebrow>
			<CurveChart
				curve={leftCurve}
				label="Left shot"
				referenceCurve={leftCurve && rightCurve ? alignCurve(rightCurve, right, left) : rightCurve}
				referenceLabel="Right shot"
				targetGrams={(leftCurve ? left : right).yield_g}
			/>
		</Card>
	);
}

import { useEffect, useRef, useState } from "react";

import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { logFailure } from "@/app/core/log/usecases/logFailure";
import type { BluetoothProblem, Peripheral } from "@/app/core/scale/bluetooth.gateway";
import { scanForScales } from "@/app/core/scale/usecases/pairScale";

export function useScaleScan() {
	const dispatch = useAppDispatch();
	const [phase, setPhase] = useState<"idle" | "scanning" | "finished">("idle");
	const [problem, setProblem] = useState<BluetoothProblem | null>(null);
	const [scales, setScales] = useState<Peripheral[]>([]);
	const scanController = useRef<AbortController>(null);

	useEffect(() => () => scanController.current?.abort(), []);

	async function startScan() {
		scanController.current = new AbortController();
		setPhase("scanning");
		setProblem(null);
		setScales([]);
		try {
			setProblem(await dispatch(scanForScales(setScales, scanController.current)));
		} catch (error) {
			dispatch(logFailure("scale scan", error));
		}
		setPhase("finished");
	}

	return {
		isScanning: phase === "scanning",
		hasNoResults: phase === "finished" && !problem && scales.length === 0,
		problem,
		scales,
		startScan,
	};
}

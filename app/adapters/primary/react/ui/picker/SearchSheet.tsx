import BottomSheet from "@gorhom/bottom-sheet";
import {
	createContext,
	use,
	useCallback,
	useEffect,
	useEffectEvent,
	useLayoutEffect,
	useRef,
	useState,
} from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/app/adapters/primary/react/theme/layout";

import { SHEET_ANIMATION_MS, SheetContainer, useSheetProps } from "../sheetParts";
import type { Picker } from "./picker.model";
import { PickerHeader } from "./PickerHeader";
import { PickerList } from "./PickerList";

/** A fixed height keeps the search field still while the results change. */
const SNAP_POINTS = ["100%"];
const OPEN_RETRY_INTERVAL_MS = 30;

const PickerContext = createContext<Picker | null>(null);

/** One element, fed by `PickerContext`, so that BottomSheet does not render again when its picker changes. */
const CONTENT = <SheetContent />;

interface SearchSheetProps {
	/** Null until the sheet first opens. */
	picker: Picker | null;
	isOpen: boolean;
	/** Called once the sheet has left the screen. */
	onExit: () => void;
}

/** A full-height sheet that mounts closed, and opens once. */
export function SearchSheet({ picker, isOpen, onExit }: SearchSheetProps) {
	const sheetProps = useSheetProps();
	const sheetRef = useRef<BottomSheet>(null);
	const hasMovedRef = useRef(false);
	const [isClosed, setIsClosed] = useState(false);
	const isExiting = picker !== null && !isOpen;

	// BottomSheet rebuilds its worklets when a callback changes.
	const handleAnimate = useCallback(() => void (hasMovedRef.current = true), []);
	const handleClose = useCallback(() => setIsClosed(true), []);

	const finishExit = useEffectEvent(() => {
		// A drag or a tap on the backdrop has closed it.
		if (isOpen) picker?.onClose();
		onExit();
	});

	useLayoutEffect(() => {
		if (!isOpen) return;
		let retryTimer: ReturnType<typeof setTimeout>;
		// BottomSheet ignores commands until it has measured itself, and does not report when it has.
		function openSheet() {
			if (hasMovedRef.current) return;
			sheetRef.current?.snapToIndex(0);
			retryTimer = setTimeout(openSheet, OPEN_RETRY_INTERVAL_MS);
		}
		openSheet();
		return () => clearTimeout(retryTimer);
	}, [isOpen]);

	useLayoutEffect(() => {
		if (isClosed || (isExiting && !hasMovedRef.current)) finishExit();
		else if (isExiting) sheetRef.current?.forceClose();
	}, [isClosed, isExiting]);

	return (
		<SheetContainer isOpen={isOpen} isInvisible={picker === null}>
			<PickerContext value={picker}>
				<BottomSheet
					{...sheetProps}
					ref={sheetRef}
					index={-1}
					snapPoints={SNAP_POINTS}
					enableDynamicSizing={false}
					enablePanDownToClose
					onAnimate={handleAnimate}
					onClose={handleClose}
				>
					{CONTENT}
				</BottomSheet>
			</PickerContext>
		</SheetContainer>
	);
}

function SheetContent() {
	const picker = use(PickerContext);
	const hasPicker = picker !== null;
	const [isOpening, setIsOpening] = useState(true);

	// BottomSheet reports no end of an animation that a touch interrupts.
	useEffect(() => {
		if (!hasPicker) return;
		const timer = setTimeout(() => setIsOpening(false), SHEET_ANIMATION_MS);
		return () => clearTimeout(timer);
	}, [hasPicker]);

	return (
		<View
			role={picker ? "dialog" : undefined}
			aria-label={picker?.title}
			onAccessibilityEscape={picker?.onClose}
			style={styles.dialog}
		>
			<View style={styles.header}>{picker && <PickerHeader picker={picker} />}</View>
			{/* Rows below the first viewport would compete with the opening animation. */}
			<PickerList picker={picker} windowSize={isOpening ? 1 : undefined} />
		</View>
	);
}

const styles = StyleSheet.create({
	dialog: { flex: 1 },
	header: { paddingHorizontal: spacing.margin },
});

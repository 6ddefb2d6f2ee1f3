import { BottomSheetModal } from "@gorhom/bottom-sheet";
import { useLayoutEffect, useRef, type ReactNode } from "react";

import { SheetContainer, useSheetProps } from "./sheetParts";
import { useHasOpenSheet } from "./SheetRegistryContext";
import { useOpenSheet } from "./useOpenSheet";

type SheetModalProps = {
	children: ReactNode;
	onClose: () => void;
	/** Set to false when the content handles vertical drags itself. */
	isContentDraggable?: boolean;
};

/**
 * A sheet as tall as its content, which presents on mount and dismisses on unmount. Each opening gets a new
 * BottomSheetModal, because an instance that is dismissed before it has opened cannot be presented again.
 */
export function SheetModal({ children, onClose, isContentDraggable = true }: SheetModalProps) {
	const sheetProps = useSheetProps();
	const modalRef = useRef<BottomSheetModal>(null);
	useOpenSheet(onClose);

	useLayoutEffect(() => {
		const modal = modalRef.current;
		modal?.present();
		return () => modal?.dismiss();
	}, []);

	function handleDismiss() {
		// The exit animation outlives this component, and must not close a sheet opened since.
		const isMounted = modalRef.current !== null;
		if (isMounted) onClose();
	}

	return (
		<BottomSheetModal
			{...sheetProps}
			ref={modalRef}
			stackBehavior="push"
			enableContentPanningGesture={isContentDraggable}
			containerComponent={Container}
			onDismiss={handleDismiss}
		>
			{children}
		</BottomSheetModal>
	);
}

function Container({ children }: { children?: ReactNode }) {
	const hasOpenSheet = useHasOpenSheet();
	return <SheetContainer isOpen={hasOpenSheet}>{children}</SheetContainer>;
}

import { createContext, use, useEffect, useRef, useState } from "react";
import type { View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

/** An error sits below its field, so the scroll stops this far above it. */
const FIELD_CLEARANCE = 140;

export const ErrorViewsContext = createContext<Set<View> | null>(null);

function measureTop(view: View, container: View) {
	return new Promise<number>((resolve) => view.measureLayout(container, (_left, top) => resolve(top)));
}

export function useScrollToFirstError(submitCount: number) {
	const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
	const contentRef = useRef<View>(null);
	const [errorViews] = useState(() => new Set<View>());

	useEffect(() => {
		if (submitCount === 0) return;
		// Fields subscribe to form state separately, so their errors can commit after submitCount does.
		const frame = requestAnimationFrame(async () => {
			const content = contentRef.current;
			if (!content || errorViews.size === 0) return;
			const topOffsets = await Promise.all([...errorViews].map((view) => measureTop(view, content)));
			scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...topOffsets) - FIELD_CLEARANCE) });
		});
		return () => cancelAnimationFrame(frame);
	}, [submitCount, errorViews]);

	return { scrollRef, contentRef, errorViews };
}

/** Returns a ref whose view is registered with the enclosing FormScreen while `hasError` is true. */
export function useErrorViewRef(hasError: boolean) {
	const errorViews = use(ErrorViewsContext);
	const viewRef = useRef<View>(null);

	useEffect(() => {
		const view = viewRef.current;
		if (!hasError || !view || !errorViews) return;
		errorViews.add(view);
		return () => void errorViews.delete(view);
	}, [hasError, errorViews]);

	return viewRef;
}

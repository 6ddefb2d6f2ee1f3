import { Component, type ReactNode } from "react";

type ListLayoutBoundaryProps = { children: ReactNode; onError?: (error: Error) => void };

/**
 * FlashList can render a row whose layout it has dropped (Shopify/flash-list#2440). React remounts the children of
 * the boundary that catches an error, which rebuilds the layouts. Any other error goes to the enclosing boundary.
 */
export class ListLayoutBoundary extends Component<ListLayoutBoundaryProps, { error: unknown }> {
	override state = { error: null };

	static getDerivedStateFromError(error: unknown) {
		return { error };
	}

	override componentDidCatch(error: Error) {
		this.props.onError?.(error);
	}

	override render() {
		const { error } = this.state;
		if (error !== null && !String(error).includes("not enough layouts")) throw error;
		return this.props.children;
	}
}

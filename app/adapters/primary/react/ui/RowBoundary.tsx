import { Component, type ReactNode } from "react";

import { Card } from "./Card";
import { Text } from "./Text";

type RowBoundaryProps = { item: unknown; renderRow: () => ReactNode; onError?: (error: Error) => void };

type RowBoundaryState = { item: unknown; hasError: boolean };

function RowContent({ renderRow }: Pick<RowBoundaryProps, "renderRow">) {
	return renderRow();
}

/** Confines a crash in `renderRow` to its row. */
export class RowBoundary extends Component<RowBoundaryProps, RowBoundaryState> {
	override state = { item: this.props.item, hasError: false };

	/** A list recycles a row for other items. */
	static getDerivedStateFromProps({ item }: RowBoundaryProps, state: RowBoundaryState) {
		return item === state.item ? null : { item, hasError: false };
	}

	static getDerivedStateFromError() {
		return { hasError: true };
	}

	override componentDidCatch(error: Error) {
		this.props.onError?.(error);
	}

	override render() {
		if (!this.state.hasError) return <RowContent renderRow={this.props.renderRow} />;
		return (
			<Card>
				<Text variant="subheading">This entry can’t be shown</Text>
				<Text variant="caption" tone="faint">
					It is still in your journal.
				</Text>
			</Card>
		);
	}
}

import { Component, type ContextType, type ReactNode } from "react";

import { Card } from "./Card";
import { ErrorListenerContext } from "./ErrorBoundary";
import { Text } from "./Text";

type RowBoundaryProps = { item: unknown; renderRow: () => ReactNode };

type RowBoundaryState = { item: unknown; hasError: boolean };

function RowContent({ renderRow }: Pick<RowBoundaryProps, "renderRow">) {
	return renderRow();
}

/** Confines a crash in `renderRow` to its row, and reports it to the enclosing `ErrorBoundary`'s listener. */
export class RowBoundary extends Component<RowBoundaryProps, RowBoundaryState> {
	static override contextType = ErrorListenerContext;
	override state = { item: this.props.item, hasError: false };

	/** A list recycles a row for other items. */
	static getDerivedStateFromProps({ item }: RowBoundaryProps, state: RowBoundaryState) {
		return item === state.item ? null : { item, hasError: false };
	}

	static getDerivedStateFromError() {
		return { hasError: true };
	}

	override componentDidCatch(error: Error) {
		(this.context as ContextType<typeof ErrorListenerContext>)?.(error);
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

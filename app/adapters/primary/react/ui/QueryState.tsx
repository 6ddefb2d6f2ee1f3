import type { ReactNode } from "react";

import { ErrorState } from "./ErrorState";
import { LoadingState } from "./LoadingState";

type QueryStateProps<Data> = {
	query: { data?: Data; error?: unknown; refetch: () => unknown };
	errorTitle?: string;
	errorMessage?: string;
	children: (data: Data) => ReactNode;
};

/** Loaded data takes precedence over an error, so a failed refetch never blanks the screen. */
export function QueryState<Data>({ query, errorTitle, errorMessage, children }: QueryStateProps<Data>) {
	if (query.data !== undefined) return children(query.data);
	if (query.error) return <ErrorState title={errorTitle} message={errorMessage} onRetry={query.refetch} />;
	return <LoadingState />;
}

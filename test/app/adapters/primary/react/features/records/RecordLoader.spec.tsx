import { screen } from "@testing-library/react-native";
import { useState } from "react";
import { Text } from "react-native";

import { RecordLoader } from "@/app/adapters/primary/react/features/records/components/RecordLoader";
import { renderUi } from "@/test/support/app/renderUi";

function NameForm({ name }: { name: string }) {
	const [initialName] = useState(name);
	return <Text>{initialName}</Text>;
}

function buildLoader(query: { data: string; isFetching: boolean }) {
	return (
		<RecordLoader noun="bag" query={{ ...query, refetch: jest.fn() }}>
			{(name) => <NameForm name={name} />}
		</RecordLoader>
	);
}

it("mounts the form with the result of a refresh that is in progress", async () => {
	await renderUi(buildLoader({ data: "Stale", isFetching: true }));
	await screen.rerenderAsync(buildLoader({ data: "Current", isFetching: false }));
	expect(screen.getByText("Current")).toBeOnTheScreen();
});

it("keeps the form mounted through a later refresh", async () => {
	await renderUi(buildLoader({ data: "Current", isFetching: false }));
	await screen.rerenderAsync(buildLoader({ data: "Current", isFetching: true }));
	expect(screen.getByText("Current")).toBeOnTheScreen();
});

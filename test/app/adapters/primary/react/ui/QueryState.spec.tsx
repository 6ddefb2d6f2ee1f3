import { fireEvent, screen } from "@testing-library/react-native";

import { QueryState } from "@/app/adapters/primary/react/ui/QueryState";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { renderUi } from "@/test/support/app/renderUi";

async function renderFailedQuery(data?: string) {
	const query = { data, error: new Error("Read failed"), refetch: jest.fn() };
	await renderUi(<QueryState query={query}>{(name) => <Text>{name}</Text>}</QueryState>);
	return query;
}

describe("QueryState", () => {
	it("refetches a failed query on Retry", async () => {
		const { refetch } = await renderFailedQuery();

		fireEvent.press(await screen.findByRole("button", { name: "Retry" }));

		expect(refetch).toHaveBeenCalledTimes(1);
	});

	it("keeps showing loaded data when a refetch fails", async () => {
		await renderFailedQuery("House Espresso");

		expect(screen.getByText("House Espresso")).toBeOnTheScreen();
	});
});

import { act, renderHook, waitFor } from "@testing-library/react-native";
import { Provider } from "react-redux";

import {
	prefetchBagPicker,
	useBagPicker,
} from "@/app/adapters/primary/react/features/bags/viewModels/useBagPicker";
import { addBag, editRecord } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { getDayTimestamp } from "@/test/support/dialInShots";

function renderBagPicker(app: TestApp, selectedId?: string) {
	const useCountedPicker = jest.fn(() => useBagPicker("shot", selectedId));
	const { result } = renderHook(useCountedPicker, {
		wrapper: ({ children }) => <Provider store={app.store}>{children}</Provider>,
	});
	return { result, getRenderCount: () => useCountedPicker.mock.calls.length };
}

it("keeps a search that has text when the bag count falls below eight", async () => {
	const app = await startTestApp();
	for (let index = 0; index < 7; index++) await addBag(app, { name: "Spare bag" });
	const bagId = await addBag(app, { name: "Huila" });
	const { result } = renderBagPicker(app);
	act(() => result.current.setSearchQuery("huila"));
	await waitFor(() => expect(result.current.bags).toHaveLength(1));

	await act(() => editRecord(app, "bags", bagId, { status: "completed" }));
	await waitFor(() => expect(result.current.bags).toHaveLength(0));

	expect(result.current.isSearchable).toBe(true);
});

describe("with two pages of bags", () => {
	const BAG_COUNT = 20;
	let app: TestApp;
	/** In the list's order. */
	let bagIds: string[];

	const listIds = (bags: { id: string }[]) => bags.map(({ id }) => id);

	beforeEach(async () => {
		app = await startTestApp();
		bagIds = [];
		for (let index = 0; index < BAG_COUNT; index++) {
			const created_at = getDayTimestamp(-index);
			bagIds.push(await addBag(app, { name: index === 0 ? "Huila" : "Spare bag", created_at }));
		}
	});

	it.each([
		{ page: "first", index: 10 },
		{ page: "second", index: 18 },
	])("lists a selected bag from far down the $page page first", async ({ index }) => {
		const { result } = renderBagPicker(app, bagIds[index]);

		await waitFor(() => expect(result.current.bags[0]?.id).toBe(bagIds[index]));
	});

	it("loads until it has a selected bag from the second page, whose arrival would move every row", async () => {
		await app.store.dispatch(prefetchBagPicker("shot"));
		jest.spyOn(app.gateways.bags, "findBag").mockReturnValue(new Promise(() => undefined));

		const { result } = renderBagPicker(app, bagIds[18]);
		await act(async () => undefined);

		expect(result.current.isLoading).toBe(true);
	});

	it("finishes loading when the selected bag cannot be read", async () => {
		jest.spyOn(app.gateways.bags, "findBag").mockRejectedValue(new Error("disk I/O error"));

		const { result } = renderBagPicker(app, bagIds[18]);

		await waitFor(() => expect(result.current.isLoading).toBe(false));
	});

	it("does not load again when the selected bag leaves the loaded pages", async () => {
		const selectedId = bagIds[10]!;
		const { result } = renderBagPicker(app, selectedId);
		await waitFor(() => expect(result.current.isLoading).toBe(false));
		const findBag = jest.spyOn(app.gateways.bags, "findBag").mockReturnValue(new Promise(() => undefined));

		await act(() => editRecord(app, "bags", selectedId, { status: "completed" }));
		await waitFor(() => expect(findBag).toHaveBeenCalled());

		expect(result.current.isLoading).toBe(false);
	});

	it("does not repeat the selected bag when its page loads", async () => {
		const selectedId = bagIds[18];
		const { result } = renderBagPicker(app, selectedId);
		await waitFor(() => expect(result.current.bags[0]?.id).toBe(selectedId));

		act(() => result.current.loadNextPage());

		const expectedIds = [selectedId, ...bagIds.filter((id) => id !== selectedId)];
		await waitFor(() => expect(listIds(result.current.bags)).toEqual(expectedIds));
	});

	it("omits the selected bag from a search that it does not match", async () => {
		const { result } = renderBagPicker(app, bagIds[18]);
		await waitFor(() => expect(result.current.bags[0]?.id).toBe(bagIds[18]));

		act(() => result.current.setSearchQuery("huila"));

		await waitFor(() => expect(listIds(result.current.bags)).toEqual([bagIds[0]]));
	});

	it("keeps the order when the selected bag is among the first rows", async () => {
		const { result } = renderBagPicker(app, bagIds[3]);

		await waitFor(() => expect(listIds(result.current.bags).slice(0, 4)).toEqual(bagIds.slice(0, 4)));
	});

	it("does not query a selected bag that is on the first page", async () => {
		const findBag = jest.spyOn(app.gateways.bags, "findBag");
		const { result } = renderBagPicker(app, bagIds[3]);

		await waitFor(() => expect(result.current.isLoading).toBe(false));

		expect(findBag).not.toHaveBeenCalled();
	});

	it.each([
		{ selection: "no selected bag", getSelectedId: () => undefined },
		{ selection: "a selected bag on the first page", getSelectedId: () => bagIds[3] },
	])("renders once when prefetched, with $selection", async ({ getSelectedId }) => {
		await app.store.dispatch(prefetchBagPicker("shot"));

		const { getRenderCount } = renderBagPicker(app, getSelectedId());
		await act(async () => undefined);

		expect(getRenderCount()).toBe(1);
	});
});

import { act, renderHook, waitFor } from "@testing-library/react-native";
import { Provider } from "react-redux";

import { useShotPicker } from "@/app/adapters/primary/react/features/dialIn/viewModels/useShotPicker";
import { shotQueries } from "@/app/core/shots/shots.queries";
import { addBag, addShot } from "@/test/support/app/journalActions";
import { startTestApp } from "@/test/support/app/startTestApp";
import { getDayTimestamp } from "@/test/support/dialInShots";

/** Selects the oldest of six shots. `shotIds` is newest first, and only the newest has notes. */
async function renderShotPicker() {
	const app = await startTestApp();
	const bagId = await addBag(app);
	const shotIds: string[] = [];
	for (let index = 0; index < 6; index++) {
		const notes = index === 0 ? "Jasmine" : null;
		shotIds.push(await addShot(app, bagId, { pulled_at: getDayTimestamp(-index), notes }));
	}
	const shot = await app.store.dispatch(shotQueries.endpoints.findShot.initiate(shotIds[5]!)).unwrap();
	const { result } = renderHook(() => useShotPicker(shot), {
		wrapper: ({ children }) => <Provider store={app.store}>{children}</Provider>,
	});
	await waitFor(() => expect(result.current.isLoading).toBe(false));
	return { result, shotIds };
}

it("lists a selected shot from below the first rows first", async () => {
	const { result, shotIds } = await renderShotPicker();

	expect(result.current.shots.map(({ id }) => id)).toEqual([shotIds[5], ...shotIds.slice(0, 5)]);
});

it("omits the selected shot from a search that it does not match", async () => {
	const { result, shotIds } = await renderShotPicker();

	act(() => result.current.setSearchQuery("jasmine"));

	await waitFor(() => expect(result.current.shots.map(({ id }) => id)).toEqual([shotIds[0]]));
});

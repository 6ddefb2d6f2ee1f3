import { act, renderHook, waitFor } from "@testing-library/react-native";
import { Provider } from "react-redux";

import { useBagPicker } from "@/app/adapters/primary/react/features/bags/viewModels/useBagPicker";
import { addBag, editRecord } from "@/test/support/app/journalActions";
import { startTestApp } from "@/test/support/app/startTestApp";

it("keeps a search that has text when the bag count falls below eight", async () => {
	const app = await startTestApp();
	for (let index = 0; index < 7; index++) await addBag(app, { name: "Spare bag" });
	const bagId = await addBag(app, { name: "Huila" });
	const { result } = renderHook(() => useBagPicker("shot"), {
		wrapper: ({ children }) => <Provider store={app.store}>{children}</Provider>,
	});
	act(() => result.current.setSearchQuery("huila"));
	await waitFor(() => expect(result.current.bags).toHaveLength(1));

	await act(() => editRecord(app, "bags", bagId, { status: "completed" }));
	await waitFor(() => expect(result.current.bags).toHaveLength(0));

	expect(result.current.isSearchable).toBe(true);
});

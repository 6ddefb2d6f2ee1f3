import { RenderStackManager } from "@shopify/flash-list/dist/recyclerview/RenderStackManager";
import { act, render, screen } from "@testing-library/react-native";
import { Text, View } from "react-native";

import { ErrorBoundary } from "@/app/adapters/primary/react/ui/ErrorBoundary";
import { RecyclingList } from "@/app/adapters/primary/react/ui/RecyclingList";
import { renderUi } from "@/test/support/app/renderUi";

const TALLER_ROW_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 120 } } };

function NameList({ names, onCommit }: { names: string[]; onCommit?: () => void }) {
	return (
		<RecyclingList
			data={names}
			renderItem={({ item }) => <Text>{item}</Text>}
			onCommitLayoutEffect={onCommit}
		/>
	);
}

async function findCellLayoutHandler(name: string) {
	let element = await screen.findByText(name);
	while (element.type !== View) element = element.parent!;
	return element.props.onLayout;
}

it("ignores a layout event that arrives after its row was removed", async () => {
	render(<NameList names={["Guji", "Huila", "Nyeri"]} />);
	const handleLayout = await findCellLayoutHandler("Nyeri");

	await screen.rerenderAsync(<NameList names={["Guji"]} />);

	expect(() => handleLayout(TALLER_ROW_EVENT)).not.toThrow();
});

it("lays the list out again when a row changes size", async () => {
	const onCommit = jest.fn();
	render(<NameList names={["Guji"]} onCommit={onCommit} />);
	const handleLayout = await findCellLayoutHandler("Guji");
	onCommit.mockClear();

	await act(async () => handleLayout(TALLER_ROW_EVENT));

	expect(onCommit).toHaveBeenCalled();
});

describe("an error while the list renders", () => {
	beforeEach(() => {
		// React logs every error that a boundary catches.
		jest.spyOn(console, "error").mockImplementation(() => undefined);
	});

	it("leaves the rows on screen if it is for the layout of a removed row", async () => {
		const syncSpy = jest.spyOn(RenderStackManager.prototype, "sync");
		render(<NameList names={["Guji", "Huila", "Nyeri"]} />);
		await screen.findByText("Nyeri");
		// The mounted list's render stack keeps the indexes of all three rows.
		syncSpy.mock.contexts[0].sync = () => undefined;

		await screen.rerenderAsync(<NameList names={["Huila"]} />);

		expect(await screen.findByText("Huila")).toBeOnTheScreen();
	});

	it("reaches the screen's boundary if it has another cause", async () => {
		function FailingHeader(): never {
			throw new Error("Render failed");
		}

		await renderUi(
			<ErrorBoundary>
				<RecyclingList data={[]} renderItem={null} ListHeaderComponent={<FailingHeader />} />
			</ErrorBoundary>,
		);

		expect(await screen.findByText("Something went wrong")).toBeOnTheScreen();
	});
});

describe("a row that crashes", () => {
	const onError = jest.fn();

	function TimestampList({ timestamps }: { timestamps: string[] }) {
		return (
			<ErrorBoundary onError={onError}>
				<RecyclingList
					data={timestamps}
					renderItem={({ item }) => <Text>{new Date(item).toISOString()}</Text>}
				/>
			</ErrorBoundary>
		);
	}

	beforeEach(async () => {
		// React logs every error that a boundary catches.
		jest.spyOn(console, "error").mockImplementation(() => undefined);
		onError.mockClear();
		render(<TimestampList timestamps={["not a date", "2026-03-01"]} />);
		await screen.findByText("This entry can’t be shown");
	});

	it("leaves the other rows on screen", async () => {
		expect(await screen.findByText("2026-03-01T00:00:00.000Z")).toBeOnTheScreen();
	});

	it("is reported to the screen's boundary", () => {
		expect(onError).toHaveBeenCalledWith(expect.any(RangeError));
	});

	it("is rendered again once its item changes", async () => {
		await screen.rerenderAsync(<TimestampList timestamps={["2026-03-02", "2026-03-01"]} />);

		expect(await screen.findByText("2026-03-02T00:00:00.000Z")).toBeOnTheScreen();
	});
});

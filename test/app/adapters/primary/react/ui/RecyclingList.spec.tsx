import { act, render, screen } from "@testing-library/react-native";
import { Text, View } from "react-native";

import { RecyclingList } from "@/app/adapters/primary/react/ui/RecyclingList";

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

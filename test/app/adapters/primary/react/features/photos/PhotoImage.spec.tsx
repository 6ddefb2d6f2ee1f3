import { render, screen } from "@testing-library/react-native";
import { Provider } from "react-redux";

import { PhotoImage } from "@/app/adapters/primary/react/features/photos/components/PhotoImage";
import { PHOTO_BYTES } from "@/test/support/app/shotFormActions";
import { startTestApp } from "@/test/support/app/startTestApp";

it("drops the previous photo as soon as a list recycles it for another", async () => {
	const { store, device, scope } = await startTestApp();
	await device.attachmentFiles.writeFile(scope.accountId, "first.jpg", PHOTO_BYTES);
	const buildImage = (fileName: string) => (
		<Provider store={store}>
			<PhotoImage fileName={fileName} label="" style={null} />
		</Provider>
	);
	render(buildImage("first.jpg"));
	await screen.findByTestId("photo");

	device.attachmentFiles.resolveUri = () => new Promise(() => {});
	screen.rerender(buildImage("second.jpg"));

	expect(screen.queryByTestId("photo")).not.toBeOnTheScreen();
});

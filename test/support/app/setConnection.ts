import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import { act } from "@testing-library/react-native";

/** Delivers a NetInfo event to the app that was rendered last. */
export async function setConnection(connection: "online" | "offline") {
	const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
	await act(async () => listener({ isConnected: connection === "online" } as NetInfoState));
}

export type BluetoothProblem = "off" | "denied" | "unsupported";
export type BluetoothStatus = "ready" | BluetoothProblem;

export interface Peripheral {
	/** Valid only on this phone. */
	id: string;
	/** As advertised. */
	name: string;
}

export type WriteType = "withResponse" | "withoutResponse";

/** A characteristic UUID is in lower case, and has 4 digits if it derives from the Bluetooth base UUID. */
export interface BluetoothLink {
	characteristicUuids: string[];
	subscribe(characteristicUuid: string, onNotification: (bytes: number[]) => void): Promise<void>;
	write(characteristicUuid: string, bytes: number[], writeType: WriteType): Promise<void>;
}

export interface BluetoothGateway {
	/** Shows the system's permission prompt if it is needed. */
	requestAccess(): Promise<BluetoothStatus>;
	/** Shows no prompt, provided that the user has answered `requestAccess` on this phone. */
	getStatus(): Promise<BluetoothStatus>;
	/** Scans until `signal` aborts. `onDiscovery` may receive a peripheral repeatedly. */
	startScan(onDiscovery: (peripheral: Peripheral) => void, signal: AbortSignal): Promise<void>;
	/** Has no timeout. `signal` cancels the attempt or closes the link, without a call to `onDisconnect`. */
	connect(peripheralId: string, onDisconnect: () => void, signal: AbortSignal): Promise<BluetoothLink>;
}

import type { AccountGateway } from "@/app/core/account/account.gateway";
import type { SessionGateway } from "@/app/core/account/session.gateway";
import type { SessionStorageGateway } from "@/app/core/account/sessionStorage.gateway";
import type { BagGateway } from "@/app/core/bags/bags.gateway";
import type { CareGateway } from "@/app/core/care/care.gateway";
import type {
	ClipboardGateway,
	ClockGateway,
	IdGateway,
	LocaleGateway,
	RuntimeGateway,
	ScreenLockGateway,
	ShareSheetGateway,
	SystemSettingsGateway,
} from "@/app/core/device/device.gateway";
import type { DialInGateway } from "@/app/core/dialIn/dialIn.gateway";
import type { EquipmentGateway } from "@/app/core/equipment/equipment.gateway";
import type { GrinderGateway } from "@/app/core/grinders/grinders.gateway";
import type { InsightsGateway } from "@/app/core/insights/insights.gateway";
import type { DatabaseGateway, JournalGateway, KeyValueGateway } from "@/app/core/journal/journal.gateway";
import type { LogGateway } from "@/app/core/log/log.gateway";
import type { PhotoPickerGateway } from "@/app/core/photos/photoCapture.gateway";
import type { AttachmentFilesGateway } from "@/app/core/attachments/attachmentFiles.gateway";
import type { BluetoothGateway } from "@/app/core/scale/bluetooth.gateway";
import type { ShareLinkGateway } from "@/app/core/sharing/shareLinks.gateway";
import type { ShotGateway } from "@/app/core/shots/shots.gateway";
import type { StockGateway } from "@/app/core/stock/stock.gateway";
import type { SyncGateway } from "@/app/core/sync/sync.gateway";
import type { SyncQueues } from "@/app/core/sync/syncQueues";
import type { SyncStoreGateway } from "@/app/core/sync/syncStore.gateway";
import type { TeamGateway } from "@/app/core/team/team.gateway";
import type { DocumentGateway } from "@/app/core/transfer/documents.gateway";
import type { SnapshotGateway } from "@/app/core/transfer/snapshot.gateway";

/** The gateways that the operating system provides. An entry point hands them to the wiring. */
export interface DeviceGateways {
	bluetooth: BluetoothGateway;
	clipboard: ClipboardGateway;
	clock: ClockGateway;
	documents: DocumentGateway;
	ids: IdGateway;
	locale: LocaleGateway;
	attachmentFiles: AttachmentFilesGateway;
	photoPicker: PhotoPickerGateway;
	runtime: RuntimeGateway;
	screenLock: ScreenLockGateway;
	sessionStorage: SessionStorageGateway;
	shareSheet: ShareSheetGateway;
	systemSettings: SystemSettingsGateway;
}

export interface Gateways extends DeviceGateways {
	account: AccountGateway;
	bags: BagGateway;
	database: DatabaseGateway;
	dialIn: DialInGateway;
	equipment: EquipmentGateway;
	grinders: GrinderGateway;
	insights: InsightsGateway;
	journal: JournalGateway;
	keyValues: KeyValueGateway;
	log: LogGateway;
	session: SessionGateway;
	shareLinks: ShareLinkGateway;
	shots: ShotGateway;
	snapshots: SnapshotGateway;
	stock: StockGateway;
	care: CareGateway;
	sync: SyncGateway;
	syncQueues: SyncQueues;
	syncStore: SyncStoreGateway;
	team: TeamGateway;
}

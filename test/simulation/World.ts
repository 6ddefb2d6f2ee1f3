import type { TeamSummary } from "@/contract/api/accounts";
import { TABLE_NAMES, type TableName } from "@/contract/records";
import { createSession } from "@/server/accounts/sessions";
import { addMember } from "@/server/teams/membership";
import { createTestAccount, type TestAccount } from "@/test/support/server/accounts";
import { backUpTeams } from "@/test/support/server/teamBackup";
import type { TestServer } from "@/test/support/server/testServer";

import { FaultyNetwork } from "./FaultyNetwork";
import { connectToServer } from "./serverConnection";
import { SimulatedDevice } from "./SimulatedDevice";
import { WriteLog } from "./WriteLog";

const REQUEST_DURATION_MS = 50;

/** The server, the devices and the true time of one history. */
export class World {
	timeMs = Date.parse("2026-03-11T08:00:00.000Z");
	readonly devices: SimulatedDevice[] = [];
	/** The devices that are inside a sync step, around the steps that run during its late response. */
	readonly syncingDevices = new Set<SimulatedDevice>();
	readonly logsByTeamId = new Map<string, WriteLog>();
	/** Defects that occur inside a request, where the app would treat an exception as a network failure. */
	readonly errors: unknown[] = [];
	restoreBackup = async () => {};
	private idCount = 0;

	constructor(readonly server: TestServer) {
		server.clock.now = () => new Date(this.timeMs);
	}

	/** An owner with one device, and a member with two who also has a team of their own. All open the owner's. */
	async createDevices(olderAppTables: readonly TableName[]): Promise<void> {
		const owner = await createTestAccount(this.server);
		const member = await createTestAccount(this.server);
		await addMember(
			this.server.database,
			{ teamId: owner.teamId, userId: member.userId },
			new Date(this.timeMs),
		);
		for (const { teamId } of [owner, member]) this.logsByTeamId.set(teamId, new WriteLog());
		await this.addDevice(owner, TABLE_NAMES, owner.session.team);
		await this.addDevice(member, TABLE_NAMES, owner.session.team, member.session.team);
		await this.addDevice(member, olderAppTables, owner.session.team, member.session.team);
		await this.takeBackup();
	}

	async takeBackup(): Promise<void> {
		this.restoreBackup = await backUpTeams(this.server.database, ...this.logsByTeamId.keys());
	}

	async dispose(): Promise<void> {
		for (const device of this.devices) await device.dispose();
		await this.server.database.deleteFrom("teams").execute();
		await this.server.database.deleteFrom("users").execute();
	}

	private async addDevice(
		{ session: { user } }: TestAccount,
		knownTables: readonly TableName[],
		openTeam: TeamSummary,
		...otherTeams: TeamSummary[]
	) {
		const { server, logsByTeamId } = this;
		const onResponse = (url: string, { status }: Response) => {
			this.timeMs += REQUEST_DURATION_MS;
			if (status >= 500) this.errors.push(new Error(`${url} returned ${status}`));
		};
		const device = new SimulatedDevice({
			session: { ...(await createSession(server.dependencies, server.database, user)), team: openTeam },
			teams: [openTeam, ...otherTeams],
			network: new FaultyNetwork(
				connectToServer({ server, user, deviceIndex: this.devices.length, logsByTeamId, onResponse }),
			),
			knownTables,
			trueClock: server.clock,
			ids: { createId: () => `00000000-0000-4000-8000-${String(++this.idCount).padStart(12, "0")}` },
		});
		this.devices.push(device);
		await device.launchApp();
		await device.recoverApp();
	}
}

import type { AccountResponse } from "@/contract/api/accounts";

export interface AccountGateway {
	getAccount(accountId: string): Promise<AccountResponse>;
	/** A blank `displayName` clears it. */
	setDisplayName(accountId: string, displayName: string): Promise<void>;
	deleteAccount(accountId: string, password: string): Promise<void>;
}

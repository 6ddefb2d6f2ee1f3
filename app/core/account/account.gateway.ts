import type { AccountResponse } from "@/contract/api/accounts";

export interface AccountGateway {
	getAccount(accountId: string): Promise<AccountResponse>;
	deleteAccount(accountId: string, password: string): Promise<void>;
}

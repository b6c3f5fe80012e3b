import { ACCOUNT_KEYS, type AccountTables } from "./accounts";
import type { PrimaryKeys } from "./common";
import { ENTRY_KEYS, type EntryTables } from "./entries";
import { MESSAGE_KEYS, type MessageTables } from "./messages";
import { PASS_KEYS, type PassTables } from "./passes";

export type * from "./accounts";
export type * from "./common";
export type * from "./entries";
export type * from "./messages";
export type * from "./passes";

export interface Tables extends AccountTables, PassTables, EntryTables, MessageTables {}

export const PRIMARY_KEYS: PrimaryKeys<Tables> = {
	...ACCOUNT_KEYS,
	...PASS_KEYS,
	...ENTRY_KEYS,
	...MESSAGE_KEYS,
};

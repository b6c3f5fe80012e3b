import type { Migration } from "./migration";

export const extendAccounts: Migration = async () => {};

import type { Migration } from "./migration";

export const extendEntries: Migration = async () => {};

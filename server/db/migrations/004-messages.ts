import type { Migration } from "./migration";

export const extendMessages: Migration = async () => {};

import type { Migration } from "./migration";

export const extendPasses: Migration = async () => {};

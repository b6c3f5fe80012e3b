import type { RawBuilder } from "kysely";
import type { Sql } from "../engine";

/** `text` is the engine's column type for text that sorts by its bytes. */
export type Migration = (db: Sql, text: RawBuilder<unknown>) => Promise<void>;

import type BetterSqlite from "better-sqlite3";
import {
	CompiledQuery,
	type DatabaseConnection,
	type InsertQueryNode,
	type PrimitiveValueListNode,
	type QueryCompiler,
	type SelectModifierNode,
	type SqliteDatabase,
	SqliteDialect,
	SqliteDriver,
	SqliteQueryCompiler,
	type TransactionSettings,
	type ValuesNode,
} from "kysely";
import { slotIn } from "./prepared";

class Compiler extends SqliteQueryCompiler {
	// Row locks are dropped: a transaction here already holds the only write lock.
	protected override visitSelectModifier(node: SelectModifierNode): void {
		if (node.modifier === "Distinct") super.visitSelectModifier(node);
	}

	// A prepared list, or list of rows, is one JSON parameter, so that its length can vary.
	protected override visitPrimitiveValueList(node: PrimitiveValueListNode): void {
		const slot = slotIn(node);
		if (!slot) return super.visitPrimitiveValueList(node);
		this.append("(select value from json_each(");
		this.appendValue(slot.asJson());
		this.append("))");
	}

	protected override visitValues(node: ValuesNode): void {
		const slot = slotIn(node.values[0]);
		if (!slot) return super.visitValues(node);
		const { columns } = this.parentNode as InsertQueryNode;
		this.append(`select ${columns!.map(({ column }) => `value ->> '$.${column.name}'`)}`);
		this.append(" from jsonb_each(");
		this.appendValue(slot.asJson());
		// Without a WHERE, SQLite would read an ON CONFLICT that follows as the ON of a join.
		this.append(") where true");
	}
}

class Driver extends SqliteDriver {
	constructor(
		private readonly file: BetterSqlite.Database,
		database: SqliteDatabase,
	) {
		super({ database });
	}

	// A plain BEGIN fails at its first write, without waiting, if another process has written.
	override async beginTransaction(
		connection: DatabaseConnection,
		settings?: TransactionSettings,
	): Promise<void> {
		const begin = settings?.accessMode === "read only" ? "begin" : "begin immediate";
		await connection.executeQuery(CompiledQuery.raw(begin));
	}

	// On a full disk SQLite has rolled back by itself, and a second try would hide the cause.
	override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
		if (this.file.inTransaction) await super.rollbackTransaction(connection);
	}
}

export class Dialect extends SqliteDialect {
	constructor(
		private readonly file: BetterSqlite.Database,
		private readonly database: SqliteDatabase,
	) {
		super({ database });
	}

	override createDriver(): Driver {
		return new Driver(this.file, this.database);
	}

	override createQueryCompiler(): QueryCompiler {
		return new Compiler();
	}
}

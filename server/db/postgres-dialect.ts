import {
	type BinaryOperationNode,
	type DialectAdapter,
	InsertQueryNode,
	OperatorNode,
	PostgresAdapter,
	PostgresDialect,
	PostgresQueryCompiler,
	PrimitiveValueListNode,
	type QueryCompiler,
	type ValuesNode,
} from "kysely";
import { slotIn } from "./prepared";

// Prepared queries are kept by adapter, so the pool and every transaction share one.
const ADAPTER = new PostgresAdapter();

class Compiler extends PostgresQueryCompiler {
	// With a list of texts as one parameter, the statement is the same whatever the list's length.
	// The subquery hides that length, or PostgreSQL would plan the statement again on every call.
	protected override visitBinaryOperation(node: BinaryOperationNode): void {
		const { leftOperand, operator, rightOperand } = node;
		const isIn = OperatorNode.is(operator) && operator.operator === "in";
		if (!isIn || !PrimitiveValueListNode.is(rightOperand)) return super.visitBinaryOperation(node);
		this.visitNode(leftOperand);
		this.append(" = any((select ");
		this.appendValue(slotIn(rightOperand) ?? rightOperand.values);
		this.append("::text[])::text[])");
	}

	// Likewise with an insert's rows as one parameter, which is also far less to send and to bind.
	protected override visitValues(node: ValuesNode): void {
		const insert = this.parentNode;
		if (!insert || !InsertQueryNode.is(insert) || !node.values.every(PrimitiveValueListNode.is)) {
			return super.visitValues(node);
		}
		const columns = insert.columns!;
		const rows = node.values.map(({ values }) =>
			Object.fromEntries(columns.map(({ column }, index) => [column.name, values[index]])),
		);
		this.append("select ");
		this.compileList(columns);
		this.append(" from json_populate_recordset(null::");
		this.visitNode(insert.into!);
		this.append(", ");
		this.appendValue(slotIn(node.values[0])?.asJson() ?? JSON.stringify(rows));
		this.append(")");
	}
}

export class Dialect extends PostgresDialect {
	override createAdapter(): DialectAdapter {
		return ADAPTER;
	}

	override createQueryCompiler(): QueryCompiler {
		return new Compiler();
	}
}

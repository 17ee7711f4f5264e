// Both compilers bind the list of an `in` as one parameter. A list may then be empty or of any
// length, and the statement's text stays the same, so it is prepared only once.
import {
  OperatorNode,
  PostgresDialect,
  PostgresQueryCompiler,
  PrimitiveValueListNode,
  SqliteDialect,
  SqliteQueryCompiler,
  type BinaryOperationNode,
  type QueryCompiler,
} from 'kysely';

function asListTest({
  operator,
  rightOperand,
}: BinaryOperationNode): { operator: string; values: readonly unknown[] } | null {
  const isListTest = OperatorNode.is(operator) && PrimitiveValueListNode.is(rightOperand);
  return isListTest ? { operator: operator.operator, values: rightOperand.values } : null;
}

class SqliteCompiler extends SqliteQueryCompiler {
  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const list = asListTest(node);
    if (!list) return super.visitBinaryOperation(node);
    this.visitNode(node.leftOperand);
    this.append(` ${list.operator} (select value from json_each(`);
    this.appendValue(JSON.stringify(list.values));
    this.append('))');
  }
}

class PostgresCompiler extends PostgresQueryCompiler {
  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const list = asListTest(node);
    if (!list) return super.visitBinaryOperation(node);
    this.visitNode(node.leftOperand);
    this.append(list.operator === 'in' ? ' = any(' : ' <> all(');
    this.appendValue(list.values);
    this.append(')');
  }
}

export class RondeSqliteDialect extends SqliteDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SqliteCompiler();
  }
}

export class RondePostgresDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new PostgresCompiler();
  }
}

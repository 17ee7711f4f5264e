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
  type ValuesNode,
} from 'kysely';
import { Json } from './json';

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

function postgresTypeOf(value: unknown): string {
  if (value instanceof Json) return 'json';
  if (typeof value === 'number') return 'bigint';
  return typeof value === 'boolean' ? 'boolean' : 'text';
}

/** Without escapes, JSON spells an array as PostgreSQL does, and far sooner than the driver. */
function postgresArray(values: readonly unknown[]): unknown {
  if (values.some((value) => value instanceof Json)) return values;
  const text = JSON.stringify(values).slice(1, -1);
  return text.includes('\\') ? values : `{${text}}`;
}

class PostgresCompiler extends PostgresQueryCompiler {
  /** For the same reason, several rows to insert are bound as one array for each column. */
  protected override visitValues(node: ValuesNode): void {
    const rows = node.values.filter((row) => PrimitiveValueListNode.is(row));
    if (rows.length < 2 || rows.length < node.values.length) return super.visitValues(node);
    rows[0]?.values.forEach((_, index) => {
      const column = rows.map(({ values }) => values[index]);
      const sample = column.find((value) => value !== null);
      this.append(index === 0 ? 'select ' : ', ');
      if (sample === undefined) return this.append('null');
      this.append('unnest(');
      this.appendValue(postgresArray(column));
      this.append(`::${postgresTypeOf(sample)}[])`);
    });
  }

  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const list = asListTest(node);
    if (!list) return super.visitBinaryOperation(node);
    this.visitNode(node.leftOperand);
    this.append(list.operator === 'in' ? ' = any(' : ' <> all(');
    this.appendValue(postgresArray(list.values));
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

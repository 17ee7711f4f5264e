import type {
  AlterTableBuilder,
  ColumnDefinitionBuilder,
  CreateIndexBuilder,
  CreateTableBuilder,
  Expression,
  SchemaModule,
} from 'kysely';

type Constraint = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const primary: Constraint = (column) => column.primaryKey().notNull();
export const required: Constraint = (column) => column.notNull();

export function belongsTo(table: string): Constraint {
  return (column) => column.notNull().references(`${table}.id`);
}

/** The row goes when its owner does. */
export function ownedBy(table: string): Constraint {
  return (column) => belongsTo(table)(column).onDelete('cascade');
}

interface SchemaTools {
  /** For text, ids and dates. Instants and durations are `bigint` ms; `boolean` and `json` work on both databases. */
  text: Expression<unknown>;
  table: (name: string) => CreateTableBuilder<string>;
  alter: (table: string) => AlterTableBuilder;
  index: (table: string, ...columns: string[]) => CreateIndexBuilder<string>;
}

export type Migration = (tools: SchemaTools) => Promise<void>;

export function schemaTools(
  { schema }: { schema: SchemaModule },
  text: Expression<unknown>,
): SchemaTools {
  return {
    text,
    table: (name) => schema.createTable(name),
    alter: (table) => schema.alterTable(table),
    index: (table, ...columns) =>
      schema
        .createIndex([table, ...columns].join('_'))
        .on(table)
        .columns(columns),
  };
}

import { searchKey } from '@ronde/rules';
import { sql, type Expression, type SqlBool } from 'kysely';

/** `key` must be text that was stored through `searchKey`. */
export function holdsEveryWord(key: Expression<string>, search: string): Expression<SqlBool> {
  const patterns = searchKey(search)
    .split(' ')
    .map((word) => `%${word.replace(/[!%_]/g, '!$&')}%`);
  return sql`(${sql.join(
    patterns.map((pattern) => sql`${key} like ${pattern} escape '!'`),
    sql` and `,
  )})`;
}

export function opensWithAWord(key: Expression<string>, search: string): Expression<SqlBool> {
  const tests = searchKey(search)
    .split(' ')
    .map((word) => sql`substr(${key}, 1, ${sql.lit(word.length + 1)}) = ${`${word} `}`);
  return sql<SqlBool>`(${sql.join(tests, sql` or `)})`;
}

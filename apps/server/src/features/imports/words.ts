import { searchKey } from '@ronde/rules';

/** Text as it is looked up: no case, accents or punctuation, and "#" spelt out. */
export function wordsOf(text: string): string[] {
  return searchKey(text.replace(/#|\bn ?[°º]|№/gi, ' no ')).match(/[\p{L}\d]+/gu) ?? [];
}

/** Turns `{value: 'word, other words'}` round, so that each spelling finds its value. */
export function bySpelling<Value extends string>(
  spellings: Record<Value, string>,
): Map<string, Value> {
  const lists = Object.entries(spellings) as [Value, string][];
  return new Map(
    lists.flatMap(([value, list]) => list.split(', ').map((word) => [word, value] as const)),
  );
}

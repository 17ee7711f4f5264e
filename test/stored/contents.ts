/** What the API answers at each of these paths, by path. */
export async function readAnswers({ url }, token, paths) {
  const answers = {};
  for (const path of paths) {
    const response = await fetch(url + path, { headers: { authorization: `Bearer ${token}` } });
    if (!response.ok) throw new Error(`${path}: ${await response.text()}`);
    answers[path] = await response.json();
  }
  return answers;
}

/** By table. */
export async function countRows(db) {
  const counts = {};
  for (const { name } of await db.introspection.getTables())
    counts[name] = (await db.selectFrom(name).selectAll().execute()).length;
  return counts;
}

import { endpoints } from '@ronde/contract';

const asText = (value) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''));

function formOf(body) {
  const form = new FormData();
  form.append('options', asText(body?.options));
  if (body?.file !== undefined) form.append('file', new Blob([asText(body.file)]), 'list.csv');
  return form;
}

/**
 * Sends any input as it is, which the typed client would not. The `outcome` is the status, or
 * 'refused' for a queued call that stored none of its items.
 */
export async function rawCall(server, actor, name, { params, query, body, rawBody }) {
  const { method, path, multipart } = endpoints[name];
  const url = new URL(
    path.replace(/:(\w+)/g, (_, key) => encodeURIComponent(asText(params?.[key]).toWellFormed())),
    server.url,
  );
  for (const [key, value] of Object.entries(query ?? {})) {
    for (const each of [value ?? []].flat()) url.searchParams.append(key, asText(each));
  }
  const sent = rawBody ?? (multipart ? formOf(body) : JSON.stringify(body));
  const response = await fetch(url, {
    method,
    headers: {
      ...(actor && { authorization: `Bearer ${actor.token}` }),
      ...(typeof sent === 'string' && { 'content-type': 'application/json' }),
    },
    body: sent,
  });
  const text = await response.text();
  const json = response.headers.get('content-type').includes('json') ? JSON.parse(text) : {};
  const refused = json.results?.every(({ outcome }) => outcome === 'refused');
  return { outcome: refused ? 'refused' : response.status, code: json.code, text };
}

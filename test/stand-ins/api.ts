import { endpoints, problemMessage, problems, SERVER_TIME_HEADER } from '@ronde/contract';

/** Throw it from a handler to answer as the server does with that problem. */
export class Refusal extends Error {
  constructor(code, details) {
    super(problemMessage(code, details));
    Object.assign(this, problems[code], { code, details, message: this.message });
  }
}

function findCall(method, path) {
  const calls = Object.entries(endpoints).flatMap(([name, endpoint]) => {
    const match = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(path);
    return endpoint.method === method && match
      ? [{ name, endpoint, params: { ...match.groups } }]
      : [];
  });
  return calls.find(({ endpoint }) => endpoint.path === path) ?? calls[0];
}

/** Uploads are stored and lists are empty. Any other call waits for ever, as on a dead network. */
function answerByDefault(endpoint, { body }) {
  if (endpoint.item) return { results: body.items.map(({ id }) => ({ id, outcome: 'stored' })) };
  return endpoint.response.safeParse({ items: [], nextCursor: null }).data ?? new Promise(() => {});
}

/**
 * Stands in for the server, behind `fetch`. `handlers` are named as the contract's endpoints are,
 * get `{params, query, body}`, and must answer in the contract's shape.
 */
export function createTestApi(handlers) {
  const calls = [];
  const respond = (status, body) => ({
    status,
    ok: status === 200,
    headers: new Map([[SERVER_TIME_HEADER, String(Date.now())]]),
    json: async () => JSON.parse(JSON.stringify(body)),
    text: async () => JSON.stringify(body),
  });

  return {
    handlers,
    callsTo: (name) => calls.filter((call) => call.name === name),
    async fetch(address, { method, body }) {
      const url = new URL(address);
      const { name, endpoint, params } = findCall(method, url.pathname);
      const call = {
        name,
        params,
        origin: url.origin,
        query: Object.fromEntries(url.searchParams),
        body: body && JSON.parse(body),
      };
      calls.push(call);
      try {
        const answer = await (name in handlers
          ? handlers[name](call)
          : answerByDefault(endpoint, call));
        return respond(200, endpoint.response.parse(answer));
      } catch (error) {
        if (error instanceof Refusal)
          return respond(error.status, { ...error, message: error.message });
        console.error(`The stand-in for ${name} failed:`, error);
        throw error;
      }
    },
  };
}

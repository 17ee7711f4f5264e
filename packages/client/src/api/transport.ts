import { errorBody, SERVER_TIME_HEADER, type Endpoint } from '@ronde/contract';
import { SECOND } from '@ronde/rules';
import { ApiError, UnreachableError } from './errors';
import { FILE_TIMEOUT, toMultipart } from './files';

const TIMEOUT = 10 * SECOND;
const NOT_MODIFIED = 304;

export interface CallWatcher {
  /** An answer really came from the server. It may be an error. */
  answered(serverTime: number): void;
  /** Not told of a call that its caller gave up. */
  failed?(error: ApiError | UnreachableError): void;
}

export interface Connection {
  serverUrl: string;
  fetch: typeof fetch;
  token?: string;
  /** Called as each call begins. */
  watch?: () => CallWatcher;
}

export interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  headers?: Record<string, string>;
}

export interface CallInput {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

type Values = Record<string, string | number | boolean | undefined>;

function pathOf({ path }: Endpoint, { params, query = {} }: CallInput): string {
  const filled = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent((params as Values)[name] ?? ''),
  );
  const pairs = Object.entries(query as Values).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${filled}?${pairs.join('&')}` : filled;
}

/** Makes one call and hands a successful answer to `read`. Throws ApiError or UnreachableError. */
export async function send<T>(
  { serverUrl, fetch, token, watch }: Connection,
  endpoint: Endpoint,
  input: CallInput,
  read: (response: Response) => Promise<T>,
  { signal, timeoutMs = endpoint.multipart ? FILE_TIMEOUT : TIMEOUT, headers }: CallOptions = {},
): Promise<T> {
  // React Native has neither AbortSignal.timeout nor AbortSignal.any.
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, timeoutMs);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  const watcher = watch?.();
  try {
    const response = await fetch(serverUrl + pathOf(endpoint, input), {
      method: endpoint.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(input.body !== undefined &&
          !endpoint.multipart && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: endpoint.multipart ? toMultipart(input.body) : JSON.stringify(input.body),
      signal: controller.signal,
    });
    const serverTime = Number(response.headers.get(SERVER_TIME_HEADER));
    if (!serverTime) throw new Error(`Something else answered, with status ${response.status}.`);
    watcher?.answered(serverTime);
    if (response.ok || response.status === NOT_MODIFIED) return await read(response);
    throw new ApiError(response.status, errorBody.parse(await response.json()));
  } catch (cause) {
    const error = cause instanceof ApiError ? cause : new UnreachableError(cause);
    if (!signal?.aborted) watcher?.failed?.(error);
    throw error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

import {
  endpoints,
  MAX_PAGE_SIZE,
  type Endpoint,
  type EndpointName,
  type Input,
  type Output,
  type Page,
  type PageQuery,
} from '@ronde/contract';
import { FILE_TIMEOUT, readDownload, type DownloadedFile } from './files';
import { send, type CallInput, type CallOptions, type Connection } from './transport';

type Call<E extends Endpoint> = keyof Input<E> extends never
  ? (input?: Input<E>, options?: CallOptions) => Promise<Output<E>>
  : (input: Input<E>, options?: CallOptions) => Promise<Output<E>>;

/** One method for each endpoint of the contract: `api.createRoom({ body })`. */
export type Api = { [Name in EndpointName]: Call<(typeof endpoints)[Name]> } & {
  /** Makes a call that answers with a file. */
  download: <Name extends EndpointName>(
    name: Name,
    input: Input<(typeof endpoints)[Name]>,
  ) => Promise<DownloadedFile>;
};

export function createApi(connection: Connection): Api {
  const calls = Object.entries<Endpoint>(endpoints).map(([name, endpoint]) => [
    name,
    (input: CallInput = {}, options?: CallOptions) =>
      send(connection, endpoint, input, (response) => response.json(), options),
  ]);
  const download = (name: EndpointName, input: CallInput): Promise<DownloadedFile> =>
    send(connection, endpoints[name], input, readDownload, { timeoutMs: FILE_TIMEOUT });
  return { ...Object.fromEntries(calls), download } as Api;
}

/** Reads a list to its end. */
export async function allPages<Item>(
  readPage: (page: PageQuery) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await readPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

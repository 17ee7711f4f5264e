import type { EndpointName, endpoints, Input } from '@ronde/contract';
import { useApi, useServices } from '../runtime';
import { useAttempt } from '../ui';

type Download = <Name extends EndpointName>(
  name: Name,
  input: Input<(typeof endpoints)[Name]>,
) => Promise<boolean>;

/** Fetches a call's file, then saves or shares it. A failure shows in a toast and resolves to false. */
export function useDownload(): Download {
  const api = useApi();
  const { files } = useServices();
  const attempt = useAttempt();
  return (name, input) => attempt(api.download(name, input).then((file) => files.save(file)));
}

import type { UseMutationResult } from '@tanstack/react-query';
import { useWrite } from '../../runtime';
import { useDownload } from '../../widgets/use-download';
import { ACCOUNT_QUERIES } from './use-users';

/** Takes user ids, and resolves to whether the slips were saved. */
export function usePrintSlips(): UseMutationResult<boolean, Error, string[]> {
  const download = useDownload();
  return useWrite(
    (userIds: string[]) => download('printActivationSlips', { body: { userIds } }),
    ACCOUNT_QUERIES,
  );
}

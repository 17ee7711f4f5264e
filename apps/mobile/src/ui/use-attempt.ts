import { useCallback } from 'react';
import { useErrorText } from '../i18n';
import { useToast } from './overlay/notices';

/**
 * Waits for work that has no form to show its failure, and reports the outcome in a toast.
 * It resolves to whether the work succeeded, and never rejects.
 */
export function useAttempt(): (work: Promise<unknown>, success?: string) => Promise<boolean> {
  const toast = useToast();
  const errorText = useErrorText();
  return useCallback(
    async (work, success) => {
      try {
        await work;
        if (success) toast(success);
        return true;
      } catch (error) {
        toast(errorText(error), { danger: true });
        return false;
      }
    },
    [toast, errorText],
  );
}

import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { Button } from '../ui';

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress' | 'loading'> {
  onPress: () => Promise<boolean>;
}

/** For a call to `useDownload`. It is busy until the file has been handed over. */
export function ExportButton({ onPress, ...button }: Props): ReactNode {
  const { mutate, isPending } = useMutation({ mutationFn: onPress });
  return <Button icon="download" {...button} loading={isPending} onPress={() => mutate()} />;
}

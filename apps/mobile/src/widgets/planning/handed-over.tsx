import type { Replacement } from '@ronde/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useNow } from '../../i18n';
import { Status } from '../../ui';

/** How long a substitute has had to get there. */
export function HandedOver({ replacement }: { replacement: Replacement }): ReactNode {
  const { t } = useTranslation();
  const age = useFormat().age(replacement.createdAt, useNow());
  return (
    <Status tone="accent" icon="arrow-left-right" label={t('replacements.handedOver', { age })} />
  );
}

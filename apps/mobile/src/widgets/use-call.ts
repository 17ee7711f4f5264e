import { useTranslation } from 'react-i18next';
import { useServices } from '../runtime';
import { useToast, type Action, type IconName } from '../ui';

/** Phones someone. Undefined when they have no number. */
export function useCall(
  name: string,
  number: string | null,
): (Action & { icon: IconName }) | undefined {
  const { t } = useTranslation();
  const { dialler } = useServices();
  const toast = useToast();
  if (!number) return undefined;
  return {
    label: t('alerts.call', { name }),
    icon: 'phone',
    onPress: () =>
      dialler.dial(number).catch(() => toast(t('alerts.noDialler', { number }), { danger: true })),
  };
}

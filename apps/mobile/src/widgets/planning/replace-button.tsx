import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui';
import type { HeldNight } from './route-night';

interface Props {
  night: HeldNight;
  onPress: (night: HeldNight) => void;
}

export function ReplaceButton({ night, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t('replacements.replace')}
      aria-label={t('replacements.replacePerson', {
        name: night.entry.userName,
        route: night.route.routeName,
      })}
      onPress={() => onPress(night)}
    />
  );
}

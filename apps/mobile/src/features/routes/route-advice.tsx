import { longSilences } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Banner } from '../../ui';
import { betterMinutes, type DraftStop } from './draft';

export function SilenceWarnings({ stops }: { stops: readonly DraftStop[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const timed = stops.map(({ noSignal, expectedMinutes }) => ({
    noSignal,
    expectedMinutes: expectedMinutes || 0,
  }));
  return longSilences(timed).map(({ first, last, minutes }) => (
    <Banner
      key={first}
      tone="wait"
      icon="wifi-off"
      title={t('routes.silenceTitle', { duration: format.duration(minutes) })}
      message={t('routes.silenceMessage', {
        count: last - first + 1,
        first: first + 1,
        last: last + 1,
      })}
    />
  ));
}

interface OfferProps {
  stops: readonly DraftStop[];
  typical: ReadonlyMap<string, number>;
  onChange: (stops: DraftStop[]) => void;
}

export function TypicalTimesOffer({ stops, typical, onChange }: OfferProps): ReactNode {
  const { t } = useTranslation();
  const better = (stop: DraftStop): number | undefined =>
    betterMinutes(stop, typical.get(stop.roomId));
  const count = stops.filter((stop) => better(stop) !== undefined).length;
  if (count === 0) return null;
  return (
    <Banner
      icon="timer"
      title={t('routes.typicalTitle', { count })}
      message={t('routes.typicalMessage')}
      action={{
        label: t('routes.useAllTypical'),
        onPress: () =>
          onChange(
            stops.map((stop) => ({
              ...stop,
              expectedMinutes: better(stop) ?? stop.expectedMinutes,
            })),
          ),
      }}
    />
  );
}

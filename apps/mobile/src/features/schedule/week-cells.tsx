import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n';
import { Icon, radius, space, Status, Text, Touchable, type ColorName } from '../../ui';
import { NightStatus } from '../../widgets/planning/night-status';
import { plannedTimesText } from '../../widgets/planning/planned-times';
import { outcomeOf, type HeldNight, type RouteNight } from '../../widgets/planning/route-night';

/** A past night has no fill, so that what can still be changed stands out. */
const FILLS: Partial<Record<ReturnType<typeof outcomeOf>, ColorName>> = {
  upcoming: 'band',
  in_progress: 'accentSoft',
  awaited: 'waitSoft',
  left: 'waitSoft',
};

function useCellName({ route, date }: RouteNight, content: string): string {
  return [route.routeName, useFormat().day(date), content].join(', ');
}

interface Props<Night> {
  night: Night;
  onPress: (night: Night) => void;
}

export function HeldCell({ night, onPress }: Props<HeldNight>): ReactNode {
  const { t } = useTranslation();
  const { entry } = night;
  const outcome = outcomeOf(entry);
  const name = useCellName(night, `${entry.userName}, ${t(`schedule.state.${outcome}`)}`);
  return (
    <Touchable
      aria-label={name}
      fill={FILLS[outcome]}
      onPress={() => onPress(night)}
      style={styles.cell}
    >
      <Text variant="label" numberOfLines={2}>
        {entry.userName}
      </Text>
      {outcome === 'upcoming' ? (
        <Text variant="caption" color="muted">
          {plannedTimesText(entry) ?? t('schedule.anyTime')}
        </Text>
      ) : (
        <NightStatus entry={entry} />
      )}
      {entry.replacementId && (
        <Status icon="arrow-left-right" label={t('replacements.substitute')} />
      )}
    </Touchable>
  );
}

export function FreeCell({
  night,
  uncovered,
  onPress,
}: Props<RouteNight> & { uncovered: boolean }): ReactNode {
  const { t } = useTranslation();
  const label = t(uncovered ? 'schedule.uncovered' : 'schedule.nobody');
  return (
    <Touchable
      aria-label={useCellName(night, label)}
      fill={uncovered ? 'waitSoft' : undefined}
      onPress={() => onPress(night)}
      style={styles.cell}
    >
      {uncovered ? (
        <Status tone="wait" icon="user-plus" label={label} />
      ) : (
        <Icon name="plus" size={16} color="outline" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, justifyContent: 'center', gap: 2, padding: space.sm, borderRadius: radius },
});

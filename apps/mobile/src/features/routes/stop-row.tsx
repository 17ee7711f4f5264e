import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n';
import {
  DoorPlate,
  IconButton,
  Menu,
  NumberField,
  Row,
  space,
  Stack,
  Status,
  Text,
  useIsDesk,
  useTheme,
  type Action,
} from '../../ui';
import { describeRoom } from '../../widgets/room-sign';
import { betterMinutes, hasBadMinutes, moved, type DraftStop, type EditDraft } from './draft';

interface Props {
  stop: DraftStop;
  index: number;
  isLast: boolean;
  typicalMinutes: number | undefined;
  onEdit: EditDraft;
  onMove: (index: number) => void;
}

/** Memoised, so that a key typed in one stop redraws no other. */
export const StopRow = memo(function StopRow({
  stop,
  index,
  isLast,
  typicalMinutes,
  onEdit,
  onMove,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const isDesk = useIsDesk();
  const { room, expectedMinutes } = stop;
  const { label, detail } = describeRoom(room, format);
  const position = index + 1;
  const name = t('routes.stop', { position, room: room.roomNumber });
  const measured = betterMinutes(stop, typicalMinutes);
  const duration = format.duration(measured ?? null);

  const onStep = (step: number): void => onEdit((stops) => moved(stops, index, index + step));
  const onRemove = (): void => onEdit((stops) => stops.filter(({ key }) => key !== stop.key));
  const onMinutes = (minutes: number | null): void =>
    onEdit((stops) =>
      stops.map((other) =>
        other.key === stop.key ? { ...other, expectedMinutes: minutes } : other,
      ),
    );

  const steps = [
    {
      label: t('routes.moveUp'),
      icon: 'arrow-up',
      disabled: position === 1,
      onPress: (): void => onStep(-1),
    },
    {
      label: t('routes.moveDown'),
      icon: 'arrow-down',
      disabled: isLast,
      onPress: (): void => onStep(1),
    },
  ] as const;
  const actions: Action[] = [
    ...(isDesk ? [] : steps),
    { label: t('routes.moveTo'), icon: 'arrow-up-down', onPress: () => onMove(index) },
    { label: t('common.remove'), icon: 'trash', danger: true, onPress: onRemove },
  ];
  if (measured !== undefined)
    actions.unshift({
      label: t('routes.useTypical', { duration }),
      icon: 'timer',
      onPress: () => onMinutes(measured),
    });

  return (
    <Row
      role="group"
      aria-label={name}
      gap={isDesk ? 'md' : 'sm'}
      style={[styles.row, { borderColor: colors.rule }]}
    >
      <Text variant="label" color="muted" align="right" tabular style={styles.position}>
        {position}
      </Text>
      <DoorPlate number={room.roomNumber} />
      <Stack grow gap="none">
        <Text variant={isDesk ? 'strong' : 'label'} numberOfLines={2}>
          {label}
        </Text>
        <Row wrap style={styles.notes}>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {isDesk ? detail : format.floor(room.floor)}
          </Text>
          {measured !== undefined && (
            <Status tone="accent" icon="timer" label={t('routes.usually', { duration })} />
          )}
          {stop.noSignal && <Status icon="wifi-off" label={t('routes.noSignal')} />}
          {!stop.inService && (
            <Status tone="wait" icon="circle-pause" label={t('routes.notInService')} />
          )}
        </Row>
      </Stack>
      <Row gap="none" style={styles.controls}>
        <View style={styles.minutes}>
          <NumberField
            hideLabel
            label={t('routes.minutesOf', { position })}
            unit={t('format.minuteUnit')}
            value={expectedMinutes}
            onChange={onMinutes}
            error={hasBadMinutes(stop) ? t('routes.check') : undefined}
          />
        </View>
        {isDesk && steps.map((step) => <IconButton key={step.icon} {...step} color="muted" />)}
        <Menu actions={actions} subject={name} />
      </Row>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm, borderBottomWidth: 1 },
  position: { minWidth: 18, flexShrink: 0 },
  notes: { rowGap: 0 },
  controls: { marginRight: -space.sm },
  minutes: { width: 88 },
});

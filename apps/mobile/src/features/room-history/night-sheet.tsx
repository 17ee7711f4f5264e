import type { RoomNight, StopTrace } from '@ronde/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Band, Button, Facts, Sheet, Stack } from '../../ui';
import { RoomSign } from '../../widgets/room-sign';
import { ShiftSheet } from '../../widgets/shift-timeline';
import { shiftIdOf, StopOutcome } from '../../widgets/timeline/traces';

function StopFacts({
  stop,
  onOpen,
}: {
  stop: StopTrace;
  onOpen: (shiftId: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { visit, userName, routeName, expectedMinutes } = stop;
  const shiftId = shiftIdOf(stop);
  const duration = (minutes?: number | null): string | null =>
    minutes == null ? null : format.duration(minutes);
  const [firstScan] = visit?.scans ?? [];
  return (
    <Stack gap="sm">
      <Band gap="xs">
        <StopOutcome stop={stop} />
      </Band>
      <Facts
        items={[
          { label: t(visit ? 'roomHistory.scannedBy' : 'roomHistory.assignedTo'), value: userName },
          { label: t('common.route'), value: routeName ?? t('roomHistory.offRoute') },
          { label: t('roomHistory.firstScan'), value: visit && format.dateTime(visit.startAt) },
          {
            label: t('roomHistory.received'),
            value: firstScan && format.dateTime(firstScan.syncedAt),
          },
          { label: t('roomHistory.timeInRoom'), value: duration(visit?.minutes) },
          { label: t('roomHistory.expected'), value: duration(expectedMinutes) },
        ]}
      />
      {shiftId && (
        <Button
          variant="quiet"
          icon="footprints"
          label={t('roomHistory.wholeShift')}
          onPress={() => onOpen(shiftId)}
        />
      )}
    </Stack>
  );
}

/** All that is known of one room on one night. */
export function NightSheet({
  night,
  onClose,
}: {
  night: RoomNight;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [shiftId, setShiftId] = useState<string>();
  const { date, stops } = night;
  const room = stops[0]?.room;
  if (!room) return null;

  return (
    <Sheet
      title={format.longDate(date)}
      onClose={onClose}
      otherAction={{
        label: t('roomHistory.proof'),
        icon: 'file-check',
        onPress() {
          onClose();
          router.navigate(`/proof?buildingId=${room.buildingId}&from=${date}&to=${date}`);
        },
      }}
    >
      <RoomSign room={room} size="medium" />
      {stops.map((stop, index) => (
        <StopFacts key={index} stop={stop} onOpen={setShiftId} />
      ))}
      {shiftId && <ShiftSheet shiftId={shiftId} onClose={() => setShiftId(undefined)} />}
    </Sheet>
  );
}

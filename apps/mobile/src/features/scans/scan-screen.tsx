import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Screen, Tile, type Action } from '../../ui';
import { useStartShift } from '../../widgets/use-start-shift';
import { useAccountState, useNight, usePlaces, useRecord } from '../shifts/queries';
import { useReportProblem } from '../tickets/queries';
import { CantCleanButton } from './cant-clean-button';
import { Choices } from './choices';
import { NextRoom } from './next-room';
import { NfcPrompt } from './nfc-prompt';
import { ReportProblemButton } from './report-problem-button';
import { RoomCard } from './room-card';
import { RoomPicker, type PickReason } from './room-picker';
import { FailureSign, Sign } from './signs';
import { useScanner } from './use-scanner';

export function ScanScreen(): ReactNode {
  const { t } = useTranslation();
  const places = usePlaces();
  const onShift = useNight(({ activeShift }) => activeShift !== null);
  const expired = useAccountState((account) => account.expired);
  const startShift = useStartShift();
  const { reader, attempt, pick } = useScanner();
  const report = useReportProblem();
  const record = useRecord();
  const [picking, setPicking] = useState<PickReason | null>(null);
  const frame = { narrow: true, back: '/home', title: t('scans.title') };

  if (expired) {
    const goHome = { label: t('shifts.home'), onPress: () => router.dismissTo('/home') };
    return (
      <Screen {...frame} mainAction={goHome}>
        <Sign
          tone="wait"
          icon="key-round"
          title={t('errors.session_expired')}
          message={t('shifts.expiredHint')}
        />
      </Screen>
    );
  }
  if (!onShift) {
    return (
      <Screen {...frame} mainAction={startShift}>
        <Sign
          tone="wait"
          icon="clock"
          title={t('errors.no_shift')}
          message={t('scans.noShiftHint')}
        />
      </Screen>
    );
  }

  const read = attempt?.outcome === 'failed' ? null : attempt;
  const room = read ? places.room(read.scan.roomId) : undefined;
  const ready = reader.status === 'ready';
  const unavailable = reader.status === 'off' || reader.status === 'missing';

  function mainAction(): Action | undefined {
    if (unavailable)
      return { label: t('scans.pick'), icon: 'hand', onPress: () => setPicking('noNfc') };
    if (ready && !reader.listening)
      return { label: t('scans.readSticker'), icon: 'nfc', onPress: reader.listen };
  }

  async function pickRoom(roomId: string): Promise<void> {
    setPicking(null);
    const saved = await pick(roomId);
    if (saved && report && picking === 'stickerMissing')
      await record(() => report(roomId, 'sticker_missing'), t('tickets.stickerReported'));
  }

  const controls = (
    <>
      {read && <Choices read={read.scan} />}
      <Row align="stretch">
        <CantCleanButton />
        <Tile
          icon="tag"
          label={t('scans.stickerMissing')}
          onPress={() => setPicking('stickerMissing')}
        />
        {report && <ReportProblemButton room={room} />}
      </Row>
    </>
  );

  return (
    <Screen
      {...frame}
      subtitle={reader.listening ? t('scans.armed') : undefined}
      footer={controls}
      mainAction={mainAction()}
    >
      {reader.status === 'off' && read && <NfcPrompt compact reader={reader} />}
      {attempt?.outcome === 'failed' && <FailureSign error={attempt.error} />}
      {read && room && <RoomCard room={room} read={read} />}
      {!attempt && ready && (
        <Sign tone="accent" icon="nfc" title={t('scans.prompt')} message={t('scans.promptHint')} />
      )}
      {unavailable && !read && <NfcPrompt reader={reader} />}
      <NextRoom />
      {picking && (
        <RoomPicker reason={picking} onPick={pickRoom} onClose={() => setPicking(null)} />
      )}
    </Screen>
  );
}

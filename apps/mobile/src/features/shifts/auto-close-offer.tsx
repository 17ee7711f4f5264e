import { MINUTE, SECOND } from '@ronde/rules';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useServices } from '../../runtime';
import { Sheet, Text } from '../../ui';
import { useStartShiftAtOnce } from '../../widgets/use-start-shift';
import { useNight, useRecord } from './queries';

const SOUNDS_FOR = 6 * SECOND;

/** When a shift runs into its 14 hours, the phone sounds and offers a new one, on any screen. */
export function AutoCloseOffer(): ReactNode {
  const { time } = useAccount();
  const closed = useNight(({ autoClosed }) => autoClosed);
  const [offer, setOffer] = useState<{ shiftId: string; open: boolean }>();

  // For a close that came while the app was shut, the notice on Home is enough.
  const justClosed = closed && time.factTime() - (closed.endAt ?? 0) < MINUTE;
  if (justClosed && offer?.shiftId !== closed.id) setOffer({ shiftId: closed.id, open: true });
  if (!offer?.open || offer.shiftId !== closed?.id) return null;
  return <Offer onClose={() => setOffer({ ...offer, open: false })} />;
}

function Offer({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { night } = useAccount();
  const { alarm, clock } = useServices();
  const record = useRecord();
  useEffect(() => {
    const silence = alarm.start();
    const cancel = clock.after(SOUNDS_FOR, silence);
    return () => {
      cancel();
      silence();
    };
  }, [alarm, clock]);
  return (
    <Sheet
      title={t('shifts.autoClosed')}
      onClose={onClose}
      mainAction={useStartShiftAtOnce()}
      otherAction={{ label: t('shifts.finished'), onPress: () => record(night.endShift) }}
    >
      <Text>{t('shifts.stillWorking')}</Text>
    </Sheet>
  );
}

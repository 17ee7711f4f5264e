import type { PlacedRoom } from '@ronde/client';
import { SKIP_REASONS, type SkipReason } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../features/shifts/queries';
import { useAccount } from '../runtime';
import { Button, Stack, type IconName } from '../ui';

const ICONS: Record<SkipReason, IconName> = {
  locked: 'lock',
  occupied: 'users',
  other: 'ellipsis',
};

interface Props {
  room: PlacedRoom;
  onSaved: () => void;
}

/** One press says why a room could not be cleaned. */
export function CantCleanReasons({ room, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const { night } = useAccount();
  const record = useRecord();

  async function skip(reason: SkipReason): Promise<void> {
    const noted = t('myRoute.skipSaved', { room: room.roomNumber });
    if (await record(() => night.skip(room.id, reason), noted)) onSaved();
  }

  return (
    <Stack>
      {SKIP_REASONS.map((reason) => (
        <Button
          key={reason}
          large
          icon={ICONS[reason]}
          label={t(`myRoute.reason.${reason}`)}
          onPress={() => skip(reason)}
        />
      ))}
    </Stack>
  );
}

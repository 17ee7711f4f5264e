import type { RoomDetail } from '@ronde/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import {
  Button,
  DoorPlate,
  EmptyState,
  QueryView,
  Row,
  Screen,
  Stack,
  Status,
  Text,
  type Action,
} from '../../ui';
import { Share } from './coverage';
import { ReaderState } from './reader-state';
import { StickerSheet } from './sticker-sheet';
import { useRoomActions } from './use-room-actions';
import { useWalk, type Walking } from './use-walk';

export function Walk({ buildingId, floor }: { buildingId: string; floor: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const walk = useWalk(buildingId, floor);
  const { activate, busy } = useRoomActions();
  const [typingFor, setTypingFor] = useState<string>();
  const [room, following] = walk.ahead;
  const anotherFloor: Action = {
    label: t('places.walk.anotherFloor'),
    icon: 'layers',
    onPress: () => router.setParams({ floor: '' }),
  };
  // Imported rooms start as planned, and would count for nothing however well they are tagged.
  const roomIds = (walk.query.data ?? [])
    .filter(({ rolloutStatus, stickers }) => rolloutStatus === 'planned' && stickers.length > 0)
    .map(({ id }) => id);
  const activation: Action = {
    label: t('places.walk.activate', { count: roomIds.length }),
    icon: 'play',
    loading: busy,
    onPress: () => activate({ buildingId, roomIds }),
  };
  const atTheEnd = roomIds.length > 0 ? activation : anotherFloor;

  function body(rooms: RoomDetail[]): ReactNode {
    const tagged = rooms.filter(({ stickers }) => stickers.length > 0).length;
    return (
      <>
        <Share of={{ rooms: rooms.length, tagged, active: 0 }} part="tagged" />
        {room ? (
          <>
            <NextRoom room={room} following={following} />
            <ReaderState {...walk.registration} />
          </>
        ) : (
          <End
            skipped={rooms.length - tagged}
            planned={roomIds.length > 0}
            onRevisit={walk.revisitSkipped}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      narrow
      back={`/buildings/${buildingId}`}
      title={t('places.walk.title')}
      subtitle={[walk.query.data?.[0]?.buildingName, format.floor(floor)]
        .filter(Boolean)
        .join(' · ')}
      actions={
        room && [
          { label: t('places.typeUid'), icon: 'pencil', onPress: () => setTypingFor(room.id) },
          anotherFloor,
        ]
      }
      footer={
        <>
          <LastStep walk={walk} />
          {room ? (
            <Button large icon="skip-forward" label={t('places.walk.skip')} onPress={walk.skip} />
          ) : (
            <>
              {atTheEnd !== anotherFloor && <Button large {...anotherFloor} />}
              <Button large variant="primary" {...atTheEnd} />
            </>
          )}
        </>
      }
    >
      <QueryView query={walk.query}>{body}</QueryView>
      {typingFor && <StickerSheet roomId={typingFor} onClose={() => setTypingFor(undefined)} />}
    </Screen>
  );
}

function NextRoom({ room, following }: { room: RoomDetail; following?: RoomDetail }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack
      align="center"
      justify="center"
      role="region"
      aria-label={t('places.walk.next')}
      aria-live="polite"
      style={{ flexGrow: 1 }}
    >
      <Text variant="strong" color="muted">
        {t('places.walk.next')}
      </Text>
      <DoorPlate number={room.roomNumber} size="large" current />
      {room.name && (
        <Text variant="title" align="center">
          {room.name}
        </Text>
      )}
      {following && (
        <Text color="muted">{t('places.walk.then', { number: following.roomNumber })}</Text>
      )}
    </Stack>
  );
}

function LastStep({ walk: { lastStep, undo, undoing } }: { walk: Walking }): ReactNode {
  const { t } = useTranslation();
  if (!lastStep) return null;
  return (
    <Row gap="md">
      <DoorPlate number={lastStep.room.roomNumber} />
      <Stack grow>
        {lastStep.sticker ? (
          <Status tone="good" label={t('places.walk.tagged')} />
        ) : (
          <Status icon="skip-forward" label={t('places.walk.skipped')} />
        )}
      </Stack>
      <Button
        variant="quiet"
        icon="undo-2"
        label={t('common.undo')}
        loading={undoing}
        onPress={undo}
      />
    </Row>
  );
}

interface EndProps {
  skipped: number;
  /** Some tagged rooms are not in service yet. */
  planned: boolean;
  onRevisit: () => void;
}

function End({ skipped, planned, onRevisit }: EndProps): ReactNode {
  const { t } = useTranslation();
  return skipped === 0 ? (
    <EmptyState
      tone="good"
      icon="circle-check"
      title={t('places.walk.done')}
      message={t(planned ? 'places.walk.plannedHint' : 'places.walk.doneHint')}
    />
  ) : (
    <EmptyState
      icon="flag"
      title={t('places.walk.end')}
      message={t('places.walk.endHint', { count: skipped })}
      action={{ label: t('places.walk.revisit'), icon: 'repeat', onPress: onRevisit }}
    />
  );
}

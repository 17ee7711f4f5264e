import type { ReviewItem } from '@ronde/contract';
import { isDismissible, type ReviewKind } from '@ronde/rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { problemText, useFormat } from '../../i18n';
import { useApi, useHasRole, useModule, useWrite } from '../../runtime';
import {
  Button,
  DoorPlate,
  ListRow,
  Row,
  space,
  Text,
  useAttempt,
  useIsDesk,
  type Action,
  type IconName,
} from '../../ui';
import { useDismiss } from './queries';

const ICONS: Record<ReviewKind, IconName> = {
  dispute: 'hand',
  auto_closed: 'hourglass',
  after_approval: 'undo-2',
  overlong_break: 'coffee',
  clock_skew: 'clock',
  swept_route: 'footprints',
  refused_upload: 'cloud-off',
  dead_sticker: 'nfc',
};

interface Props {
  item: ReviewItem;
  onOpen: () => void;
}

/** The step that settles the item, then Dismiss where a look is enough. */
function useActions({
  item,
  onOpen,
}: Props): [next: Action | undefined, dismiss: Action | undefined] {
  const { t } = useTranslation();
  const api = useApi();
  const attempt = useAttempt();
  const dismissal = useDismiss();
  const isAdmin = useHasRole('admin');
  const hasTickets = useModule('tickets');
  const repair = useWrite(
    async (roomId: string) => {
      await api.createTicket({ body: { roomId, title: t('review.ticketTitle'), description: '' } });
      await dismissal.mutateAsync([item]);
    },
    ['tickets'],
  );

  function next(): Action | undefined {
    const { kind, room } = item;
    if (kind !== 'dead_sticker') return { label: t(`review.action.${kind}`), onPress: onOpen };
    if (room && isAdmin)
      return { label: t('review.openRoom'), onPress: () => router.navigate(`/rooms/${room.id}`) };
    if (!room || !hasTickets) return undefined;
    return {
      label: t('review.openTicket'),
      loading: repair.isPending,
      onPress: () => attempt(repair.mutateAsync(room.id), t('review.ticketOpened')),
    };
  }

  const dismiss = {
    label: t('review.dismiss'),
    disabled: dismissal.isPending,
    onPress: () => attempt(dismissal.mutateAsync([item]), t('review.dismissed')),
  };
  return [next(), isDismissible(item.kind) ? dismiss : undefined];
}

export function ReviewRow(props: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isDesk = useIsDesk();
  const [next, dismiss] = useActions(props);
  const { kind, name, room, workDate, raisedAt, detail } = props.item;
  const subject = room
    ? [room.name, room.buildingName].filter(Boolean).join(' · ')
    : (name ?? t('common.unknown'));
  const labelOf = ({ label }: Action): string =>
    `${label}: ${room ? `${room.roomNumber} · ${subject}` : subject}`;
  const reason = detail.reason && problemText(t, detail.reason);

  const buttons = (
    <Row wrap style={isDesk ? { flexDirection: 'row-reverse' } : { marginTop: space.sm }}>
      {next && <Button {...next} aria-label={labelOf(next)} style={isDesk && { minWidth: 170 }} />}
      {dismiss && <Button variant="quiet" {...dismiss} aria-label={labelOf(dismiss)} />}
    </Row>
  );
  return (
    <ListRow icon={ICONS[kind]} title={t(`review.kind.${kind}`)} control={isDesk && buttons}>
      <Row style={room && { marginVertical: space.xs }}>
        {room && <DoorPlate number={room.roomNumber} />}
        <Text style={{ flexShrink: 1 }}>
          {room ? subject : `${subject} · ${format.day(workDate ?? raisedAt)}`}
        </Text>
      </Row>
      <Text variant={kind === 'dispute' ? 'body' : 'caption'} color="muted" numberOfLines={4}>
        {t(`review.why.${kind}`, {
          count: detail.count ?? 0,
          replace: { ...detail, reason, percent: format.percent(detail.percent ?? null) },
        })}
      </Text>
      {!isDesk && buttons}
    </ListRow>
  );
}

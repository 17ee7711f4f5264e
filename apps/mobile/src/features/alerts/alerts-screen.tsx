import type { Alert } from '@ronde/contract';
import { isSafetyKind } from '@ronde/rules';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useNow } from '../../i18n';
import { useHasRole } from '../../runtime';
import {
  Button,
  Chips,
  DataTable,
  DoorPlate,
  EmptyState,
  Icon,
  Menu,
  QueryView,
  Row,
  Screen,
  Stack,
  Text,
  useIsWide,
  type Action,
  type Column,
} from '../../ui';
import { AlertStatus } from '../../widgets/alerts/alert-status';
import { ALERT_ICONS, alertHeadline, alertKind } from '../../widgets/alerts/alert-words';
import { ResolveSheet } from '../../widgets/alerts/resolve-sheet';
import { useAlertActions } from '../../widgets/alerts/use-alert-actions';
import { RoomSign } from '../../widgets/room-sign';
import { useAlerts, type AlertFilter } from './queries';

const VIEWS = ['all', 'unresolved', 'safety', 'lateness'] as const;
type View = (typeof VIEWS)[number];

const FILTERS: Record<View, AlertFilter> = {
  all: {},
  unresolved: { state: 'unresolved' },
  safety: { about: 'safety' },
  lateness: { about: 'lateness' },
};

function KindIcon({ alert: { kind, state } }: { alert: Alert }): ReactNode {
  const worrying = isSafetyKind(kind) && state !== 'resolved';
  return <Icon name={ALERT_ICONS[kind]} size={24} color={worrying ? 'danger' : 'muted'} />;
}

/** The alert's next move: a button where there is room, or else in a menu, with the call. */
function Moves({ alert, onResolve }: { alert: Alert; onResolve: () => void }): ReactNode {
  const { t } = useTranslation();
  const { move, call } = useAlertActions(alert, onResolve);
  const subject = alertHeadline(t, alert);
  if (!useIsWide())
    return <Menu subject={subject} actions={[move, call].filter((one) => one !== undefined)} />;
  return move && <Button {...move} icon={undefined} aria-label={`${move.label}: ${subject}`} />;
}

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const isWide = useIsWide();
  const [view, setView] = useState<View>('all');
  const [resolving, setResolving] = useState<Alert>();
  const { query, loadMore } = useAlerts(FILTERS[view]);
  const openRules: Action = {
    label: t('alertRules.title'),
    icon: 'sliders-horizontal',
    onPress: () => router.push('/alert-rules'),
  };

  const movesOf = (alert: Alert): ReactNode =>
    alert.state !== 'resolved' && (
      <Moves key={alert.id} alert={alert} onResolve={() => setResolving(alert)} />
    );

  const columns: Column<Alert>[] = [
    {
      title: t('alerts.one'),
      flex: 1.4,
      cell: (alert) => (
        <Row gap="md">
          <KindIcon alert={alert} />
          <Stack grow gap="none">
            <Text variant="strong">{alertKind(t, alert)}</Text>
            <Text>{alert.userName}</Text>
          </Stack>
        </Row>
      ),
    },
    {
      title: t('alerts.where'),
      flex: 1.6,
      wideOnly: true,
      cell: ({ lastRoom, routeName, drill }) =>
        lastRoom ? <RoomSign room={lastRoom} /> : !drill && (routeName ?? t('alerts.roomUnknown')),
    },
    {
      title: t('alerts.raised'),
      flex: 0.8,
      cell: ({ raisedAt }) => (
        <Stack gap="none">
          <Text>{format.dateTime(raisedAt)}</Text>
          <Text variant="caption" color="muted">
            {format.age(raisedAt, now)}
          </Text>
        </Stack>
      ),
    },
    { title: t('common.status'), cell: (alert) => <AlertStatus alert={alert} /> },
    { title: t('alerts.nextMove'), width: isWide ? 200 : 72, align: 'right', cell: movesOf },
  ];

  return (
    <Screen fill title={t('alerts.title')} actions={useHasRole('admin') ? [openRules] : []}>
      <Chips
        label={t('alerts.show')}
        options={VIEWS.map((value) => ({ value, label: t(`alerts.view.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <QueryView query={query}>
        {(alerts) => (
          <DataTable
            label={t('alerts.title')}
            rows={alerts}
            rowKey={({ id }) => id}
            columns={columns}
            phoneRow={(alert) => ({
              leading: <KindIcon alert={alert} />,
              title: alertHeadline(t, alert),
              subtitle: `${format.dateTime(alert.raisedAt)} · ${format.age(alert.raisedAt, now)}`,
              trailing: alert.lastRoom && <DoorPlate number={alert.lastRoom.roomNumber} />,
              control: movesOf(alert),
              children: <AlertStatus alert={alert} />,
            })}
            onOpen={({ id }) => router.push(`/alerts/${id}`)}
            onEndReached={loadMore}
            loadingMore={query.isFetchingNextPage}
            empty={
              <EmptyState
                icon="bell"
                title={t(view === 'unresolved' ? 'alerts.noneUnresolved' : 'alerts.none')}
                message={t('alerts.noneHint')}
              />
            }
          />
        )}
      </QueryView>
      {resolving && <ResolveSheet alert={resolving} onClose={() => setResolving(undefined)} />}
    </Screen>
  );
}

import type { Alert, Dashboard, StaffMember } from '@ronde/contract';
import { isSafetyKind } from '@ronde/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat, useNow } from '../../i18n';
import { useModule } from '../../runtime';
import { QueryView, Row, Screen, Stack } from '../../ui';
import { ResolveSheet } from '../../widgets/alerts/resolve-sheet';
import { NotificationBanner } from '../../widgets/notification-banner';
import { OpenTickets } from '../../widgets/open-tickets';
import { TonightCover } from '../../widgets/tonight-cover';
import { Counts } from './counts';
import { LatenessList } from './lateness-list';
import { People } from './people';
import { useDashboard } from './queries';
import { SafetyAlertBand } from './safety-alert-band';

/** Without a connection, bad news stands and good news lapses. */
function outOfDate(member: StaffMember): StaffMember {
  if (member.standing === 'alert' || member.standing === 'silent') return member;
  return { ...member, standing: 'unknown', standingSince: member.lastContactAt };
}

function Board({ board, live }: { board: Dashboard; live: boolean }): ReactNode {
  const { t } = useTranslation();
  const hasTickets = useModule('tickets');
  const [resolving, setResolving] = useState<Alert>();
  const safety = board.alerts.filter(({ kind }) => isSafetyKind(kind));
  const lateness = board.alerts.filter(({ kind }) => !isSafetyKind(kind));
  return (
    <>
      <Stack gap="sm" role="region" aria-label={t('dashboard.safety')}>
        {safety.map((alert) => (
          <SafetyAlertBand key={alert.id} alert={alert} onResolve={() => setResolving(alert)} />
        ))}
        <Counts board={board} live={live} />
      </Stack>
      <Row wrap gap="xxl" align="flex-start">
        <Stack gap="lg" style={styles.people}>
          <People
            staff={live ? board.staff : board.staff.map(outOfDate)}
            expected={board.expected}
          />
        </Stack>
        <Stack gap="lg" style={styles.work}>
          <NotificationBanner />
          <TonightCover />
          <LatenessList alerts={lateness} onResolve={setResolving} />
          {hasTickets && <OpenTickets />}
        </Stack>
      </Row>
      {resolving && <ResolveSheet alert={resolving} onClose={() => setResolving(undefined)} />}
    </>
  );
}

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const query = useDashboard();
  return (
    <Screen title={t('dashboard.title')} subtitle={`${format.day(now)} · ${format.time(now)}`}>
      <QueryView query={query}>
        {(board) => <Board board={board} live={!query.isError} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  people: { flexGrow: 3, flexShrink: 1, flexBasis: 600 },
  work: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
});

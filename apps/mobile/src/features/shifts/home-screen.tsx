import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useMe, useRefreshOnFocus } from '../../runtime';
import { Columns, Row, Screen, Stack, Tile, useIsDesk, type Action } from '../../ui';
import { NotificationBanner } from '../../widgets/notification-banner';
import { OwnProtection } from '../../widgets/own-protection';
import { TeamLinks } from '../../widgets/team-links';
import { useStartShift } from '../../widgets/use-start-shift';
import { BreakSheet } from './break-sheet';
import { useNight, useRecord } from './queries';
import { RouteSummary } from './route-summary';
import { ShiftNotices } from './shift-notices';
import { ShiftState } from './shift-state';
import { Whereabouts } from './whereabouts';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const { user } = useMe();
  const { night } = useAccount();
  const onShift = useNight(({ activeShift }) => activeShift !== null);
  const onBreak = useNight(({ currentBreak }) => currentBreak !== null);
  const record = useRecord();
  const startShift = useStartShift();
  const [choosingBreak, setChoosingBreak] = useState(false);
  useRefreshOnFocus();

  const scan: Action = {
    label: t('scans.title'),
    icon: 'nfc',
    onPress: () => router.navigate('/scan'),
  };
  const takeBreak: Action = {
    label: t('shifts.break'),
    icon: 'coffee',
    onPress: () => setChoosingBreak(true),
  };
  const backToWork: Action = {
    label: t('shifts.backToWork'),
    icon: 'play',
    onPress: () => record(night.endBreak),
  };
  const atWork = onBreak ? { main: backToWork, other: scan } : { main: scan, other: takeBreak };
  const { main, other } = onShift ? atWork : { main: startShift, other: scan };

  const tiles = (
    <Row align="stretch">
      <Tile {...other} />
      <TeamLinks />
    </Row>
  );
  const shift = (
    <Stack gap="sm">
      <ShiftState />
      {onShift && <OwnProtection />}
    </Stack>
  );
  const route = (
    <>
      <RouteSummary />
      <Whereabouts />
    </>
  );

  return (
    <Screen
      title={t('shifts.home')}
      subtitle={`${user.displayName} · ${user.employeeCode}`}
      mainAction={main}
      footer={!isDesk && tiles}
    >
      <ShiftNotices />
      {!onShift && <NotificationBanner />}
      {isDesk ? (
        <Columns gap="xxxl">
          <Stack gap="xl">
            {shift}
            {tiles}
          </Stack>
          <Stack gap="xl">{route}</Stack>
        </Columns>
      ) : (
        <>
          {shift}
          {route}
        </>
      )}
      {onShift && <NotificationBanner />}
      {choosingBreak && <BreakSheet onClose={() => setChoosingBreak(false)} />}
    </Screen>
  );
}

import type { FlashListRef } from '@shopify/flash-list';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { useRefreshOnFocus } from '../../runtime';
import { List, Screen } from '../../ui';
import { NoRoute } from '../../widgets/no-route';
import { RouteProgress } from '../../widgets/route-progress';
import { useNight, usePlaces } from '../shifts/queries';
import { routeLines, type RouteLine } from './route-lines';
import { StopRow } from './stop-row';
import { StopSheet } from './stop-sheet';

export function RouteScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useNight((night) => night.today);
  const hasRoute = useNight(({ routes }) => routes.length > 0);
  useRefreshOnFocus();
  return (
    <Screen
      fill
      narrow
      title={t('common.route')}
      subtitle={format.day(today)}
      mainAction={{ label: t('scans.title'), icon: 'nfc', onPress: () => router.navigate('/scan') }}
    >
      {hasRoute ? (
        <>
          <RouteProgress />
          <Stops />
        </>
      ) : (
        <NoRoute />
      )}
    </Screen>
  );
}

function Stops(): ReactNode {
  const places = usePlaces();
  const { routes, nextStop } = useNight((night) => night);
  const lines = useMemo(() => routeLines(routes, places), [routes, places]);
  const [openKey, setOpenKey] = useState<string>();
  const open = lines.find(({ key }) => key === openKey);

  // It opens at the next stop, with the one before it left in view.
  const top = Math.max(0, lines.findIndex(({ stop }) => stop === nextStop) - 1);
  const list = useRef<FlashListRef<RouteLine>>(null);
  const [drawn, setDrawn] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (drawn) void list.current?.scrollToIndex({ index: top, animated: false });
    }, [drawn, top]),
  );

  return (
    <>
      <List
        ref={list}
        data={lines}
        keyExtractor={({ key }) => key}
        onLoad={() => setDrawn(true)}
        renderItem={({ item }) => (
          <StopRow
            line={item}
            isNext={item.stop === nextStop}
            onPress={() => setOpenKey(item.key)}
          />
        )}
      />
      {open?.room && (
        <StopSheet stop={open.stop} room={open.room} onClose={() => setOpenKey(undefined)} />
      )}
    </>
  );
}

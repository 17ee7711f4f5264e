import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { useMe } from '../../runtime';
import { Band, EmptyState, Figure, QueryView, Screen, Status, Text } from '../../ui';
import { HoursSheet } from '../../widgets/hours/hours-sheet';
import { PeriodBar, usePayPeriod } from './period-bar';
import { useTimesheetTotals } from './queries';
import { Weeks } from './weeks';

export function MyHoursScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const period = usePayPeriod();
  const totals = useTimesheetTotals({ ...period.range, userId: useMe().user.id });
  // A notification about one shift leads here.
  const { shift } = useLocalSearchParams<{ shift?: string }>();

  return (
    <Screen narrow title={t('navigation.hours')}>
      <PeriodBar {...period} />
      <QueryView query={totals}>
        {({ people: [own] }) =>
          own ? (
            <>
              <Band gap="sm">
                <Figure label={t('hours.paidTime')} value={format.duration(own.paidMinutes)}>
                  {own.overtimeHours > 0 && (
                    <Text>
                      {t('timesheets.withOvertime', {
                        amount: format.duration(own.overtimeMinutes),
                      })}
                    </Text>
                  )}
                </Figure>
                {own.uncounted > 0 && (
                  <Status label={t('timesheets.uncounted', { count: own.uncounted })} />
                )}
              </Band>
              <Weeks person={own} range={period.range} reader="cleaner" />
            </>
          ) : (
            <EmptyState
              icon="clock"
              title={t('timesheets.empty')}
              message={t('timesheets.ownEmptyHint')}
            />
          )
        }
      </QueryView>
      {shift && (
        <HoursSheet shiftId={shift} onClose={() => router.setParams({ shift: undefined })} />
      )}
    </Screen>
  );
}

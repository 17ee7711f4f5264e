import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useToday } from '../i18n';
import { useModule } from '../runtime';
import { Button, EmptyState, ListRow, QueryView, Section, Status } from '../ui';
import { AssignSheet } from './planning/assign-sheet';
import { HandedOver } from './planning/handed-over';
import { NightStatus } from './planning/night-status';
import { plannedTimesText } from './planning/planned-times';
import { ReplaceButton } from './planning/replace-button';
import { ReplacementSheet } from './planning/replacement-sheet';
import type { HeldNight, RouteNight } from './planning/route-night';
import { useReplacementUndo } from './planning/use-replacement-undo';
import { useTonight } from './planning/use-tonight';

interface Props {
  /** Also lists who is still expected, for a sick call that comes before the shift. */
  withExpected?: boolean;
}

/** What nobody is doing tonight, each with its remedy, and then tonight's replacements. */
export function TonightCover({ withExpected }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { schedule, unassigned, held, missing, replacements } = useTonight();
  const canReplace = useModule('replacements');
  const { actionsFor } = useReplacementUndo();
  const [assigning, setAssigning] = useState<RouteNight>();
  const [replacing, setReplacing] = useState<HeldNight>();

  const expected = held.filter(({ entry }) => withExpected && entry.state === 'upcoming');

  function heldRow(night: HeldNight): ReactNode {
    const { route, date, entry } = night;
    const replacement = replacements.find(({ id }) => id === entry.replacementId);
    return (
      <ListRow
        key={entry.id ?? entry.patternId}
        title={route.routeName}
        subtitle={[entry.userName, date !== today && format.day(date), plannedTimesText(entry)]
          .filter(Boolean)
          .join(' · ')}
        control={canReplace && <ReplaceButton night={night} onPress={setReplacing} />}
      >
        <NightStatus entry={entry} />
        {replacement && <HandedOver replacement={replacement} />}
      </ListRow>
    );
  }

  return (
    <Section title={t('replacements.tonight')}>
      <QueryView query={schedule} compact>
        {() => (
          <>
            {missing.length + unassigned.length === 0 &&
              (held.length > 0 ? (
                <EmptyState
                  compact
                  tone="good"
                  icon="circle-check"
                  title={t('replacements.allCovered')}
                />
              ) : (
                <EmptyState
                  compact
                  icon="calendar"
                  title={t('replacements.nothingPlanned')}
                  message={t('replacements.nothingPlannedHint')}
                />
              ))}
            {missing.map(heldRow)}
            {unassigned.map((night) => (
              <ListRow
                key={night.route.routeId + night.date}
                title={night.route.routeName}
                control={
                  <Button
                    label={t('schedule.assign')}
                    aria-label={t('replacements.assignRoute', { route: night.route.routeName })}
                    onPress={() => setAssigning(night)}
                  />
                }
              >
                <Status tone="wait" icon="user-x" label={t('schedule.nobody')} />
              </ListRow>
            ))}
            {expected.map(heldRow)}
            {replacements.map((replacement) => (
              <ListRow
                key={replacement.id}
                icon="arrow-left-right"
                title={t('replacements.summary', {
                  substitute: replacement.substituteName,
                  absent: replacement.absentName,
                })}
                subtitle={[replacement.routeName, replacement.reason].filter(Boolean).join(' · ')}
                actions={actionsFor(replacement)}
              />
            ))}
          </>
        )}
      </QueryView>
      {assigning && <AssignSheet {...assigning} onClose={() => setAssigning(undefined)} />}
      {replacing && <ReplacementSheet night={replacing} onClose={() => setReplacing(undefined)} />}
    </Section>
  );
}

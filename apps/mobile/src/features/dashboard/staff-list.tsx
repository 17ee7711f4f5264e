import type { ExpectedPerson, Replacement, StaffMember } from '@ronde/contract';
import { groupBy, MINUTE } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat, useNow } from '../../i18n';
import { Button, EmptyState, IconButton, ListRow, Section, Status, useFirstRows } from '../../ui';
import { HandedOver } from '../../widgets/planning/handed-over';
import { ReplaceButton } from '../../widgets/planning/replace-button';
import type { HeldNight } from '../../widgets/planning/route-night';
import { useCall } from '../../widgets/use-call';
import { StaffRow } from './staff-row';

const FIRST_ROWS = 50;

/** The first of a long list, and a button for more. Those who matter most come first. */
function useFirstOf<Item>(items: Item[]): [shown: Item[], more: ReactNode] {
  const { t } = useTranslation();
  const [shown, showMore] = useFirstRows(items, FIRST_ROWS);
  const label = t('dashboard.more', { count: items.length - shown.length });
  return [shown, showMore && <Button label={label} onPress={showMore.onPress} />];
}

interface StaffProps {
  staff: StaffMember[];
  onOpen: (member: StaffMember) => void;
}

/** `staff` is worst first, and so the buildings are too. */
export function StaffList({ staff, onOpen }: StaffProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [shown, more] = useFirstOf(staff);
  if (staff.length === 0) {
    return (
      <Section title={t('dashboard.staff')}>
        <EmptyState
          compact
          icon="moon"
          title={t('dashboard.nobody')}
          message={t('dashboard.nobodyHint')}
        />
      </Section>
    );
  }
  const headcounts = groupBy(staff, ({ buildingName }) => buildingName);
  return (
    <>
      {[...groupBy(shown, ({ buildingName }) => buildingName)].map(([building, members]) => (
        <Section
          key={building}
          title={building ?? t('dashboard.unknownBuilding')}
          aside={t('dashboard.headcount', { count: headcounts.get(building)?.length })}
        >
          <View role="list">
            {members.map((member) => (
              <StaffRow
                key={member.shiftId}
                member={member}
                now={now}
                onOpen={() => onOpen(member)}
              />
            ))}
          </View>
        </Section>
      ))}
      {more}
    </>
  );
}

interface Replacing {
  replaceable: HeldNight[];
  replacements: Replacement[];
  onReplace: (night: HeldNight) => void;
}

function ExpectedRow({
  person,
  now,
  replaceable,
  replacements,
  onReplace,
}: Replacing & { person: ExpectedPerson; now: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, phone, routeName, plannedStartAt, awaited } = person;
  const call = useCall(name, phone);
  const due = plannedStartAt
    ? t('dashboard.due', { time: format.time(plannedStartAt) })
    : t('dashboard.anyTime');
  // Once they are late, tonight's cover has the button.
  const night = replaceable.find(
    ({ entry }) => entry.id === person.assignmentId && entry.state === 'upcoming',
  );
  // Nobody is late for a start that had passed when they were asked.
  const askedAfter = replacements.find(
    ({ assignmentId, substituteUserId, createdAt }) =>
      assignmentId === person.assignmentId &&
      substituteUserId === person.userId &&
      plannedStartAt !== null &&
      createdAt > plannedStartAt,
  );
  const minutesLate =
    awaited && plannedStartAt && !askedAfter
      ? Math.floor((now - Date.parse(plannedStartAt)) / MINUTE)
      : 0;
  return (
    <ListRow
      title={name}
      subtitle={`${routeName} · ${due}`}
      control={
        <>
          {night && <ReplaceButton night={night} onPress={onReplace} />}
          {call && <IconButton {...call} color="accent" />}
        </>
      }
    >
      {askedAfter && <HandedOver replacement={askedAfter} />}
      {minutesLate > 0 && (
        <Status
          filled
          tone="wait"
          icon="clock"
          label={t('dashboard.overdue', { duration: format.duration(minutesLate) })}
        />
      )}
    </ListRow>
  );
}

export function ExpectedList({
  expected,
  ...replacing
}: Replacing & { expected: ExpectedPerson[] }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [shown, more] = useFirstOf(expected);
  if (expected.length === 0) return null;
  return (
    <>
      <Section title={t('dashboard.expected')} aside={expected.length}>
        {shown.map((person) => (
          <ExpectedRow key={person.assignmentId} person={person} now={now} {...replacing} />
        ))}
      </Section>
      {more}
    </>
  );
}

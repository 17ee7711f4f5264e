import type { DateRange, PersonTotals } from '@ronde/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Sheet } from '../../ui';
import { CorrectionSheet } from '../../widgets/hours/correction-sheet';
import { useApproveAll } from './use-approve-all';
import { Weeks } from './weeks';

interface Props {
  person: PersonTotals;
  range: DateRange;
  onClose: () => void;
}

export function PersonTimesheet({ person, range, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [adding, setAdding] = useState(false);
  return (
    <Sheet
      title={person.name}
      subtitle={`${person.employeeCode} · ${format.dateRange(range)}`}
      mainAction={useApproveAll(range, [person])}
      otherAction={{ label: t('hours.add'), icon: 'plus', onPress: () => setAdding(true) }}
      onClose={onClose}
    >
      <Weeks person={person} range={range} reader="payroll" />
      {adding && <CorrectionSheet userId={person.userId} onClose={() => setAdding(false)} />}
    </Sheet>
  );
}

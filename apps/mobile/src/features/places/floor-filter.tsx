import type { FloorCoverage } from '@ronde/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Chips, PickerField } from '../../ui';

const MOST_IN_VIEW = 30;

interface Props {
  floors: FloorCoverage[];
  /** Undefined stands for all of them. */
  value?: string;
  onChange: (floor?: string) => void;
}

export function FloorFilter({ floors, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const choice = {
    label: t('common.floor'),
    value: value ?? '',
    onChange: (floor: string | null) => onChange(floor || undefined),
    options: [
      { value: '', label: t('places.allFloors') },
      ...floors.map(({ floor }) => ({ value: floor, label: format.floor(floor) })),
    ],
  };
  if (floors.length > MOST_IN_VIEW) return <PickerField {...choice} hideLabel icon="layers" />;
  return <Chips {...choice} />;
}

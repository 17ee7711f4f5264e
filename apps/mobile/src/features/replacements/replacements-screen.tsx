import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ViewSwitch } from '../../ui';
import { ReplacementSheet } from '../../widgets/planning/replacement-sheet';
import { TonightCover } from '../../widgets/tonight-cover';
import { ReplacementTable } from './replacement-table';

export function ReplacementsScreen(): ReactNode {
  const { t } = useTranslation();
  const [byDate, setByDate] = useState(false);
  const [recording, setRecording] = useState(false);
  return (
    <Screen
      title={t('replacements.title')}
      fill={byDate}
      narrow={!byDate}
      mainAction={{
        label: t('replacements.record'),
        icon: 'arrow-left-right',
        onPress: () => setRecording(true),
      }}
    >
      <ViewSwitch
        value={byDate}
        onChange={setByDate}
        options={[
          { value: false, label: t('replacements.tonightTab') },
          { value: true, label: t('replacements.byDate') },
        ]}
      />
      {byDate ? <ReplacementTable /> : <TonightCover withExpected />}
      {recording && <ReplacementSheet onClose={() => setRecording(false)} />}
    </Screen>
  );
}

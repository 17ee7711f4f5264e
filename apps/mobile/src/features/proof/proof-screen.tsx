import type { DateRange, ProofQuery } from '@ronde/contract';
import { addDays } from '@ronde/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useToday } from '../../i18n';
import { useLanguage } from '../../runtime';
import {
  Band,
  ChoiceField,
  Columns,
  DateRangeField,
  EmptyState,
  Figure,
  ListRow,
  QueryView,
  Screen,
  Section,
  Stack,
} from '../../ui';
import { BuildingField } from '../../widgets/building-field';
import { ExportButton } from '../../widgets/export-button';
import { languageOptions } from '../../widgets/language-options';
import { NightUnderWay } from '../../widgets/night-under-way';
import { useDownload } from '../../widgets/use-download';
import { useReportFilters } from '../../widgets/use-report-filters';
import { useBuildings } from '../places/queries';
import { useReport } from '../reports/queries';

interface PreviewProps {
  query: Omit<ProofQuery, 'format'>;
  onChangeRange: (range: DateRange) => void;
}

/** The figures that the customer will read first, before anything is sent. */
function Preview({ query, onChangeRange }: PreviewProps): ReactNode {
  const { t } = useTranslation();
  const { percent, fraction } = useFormat();
  const download = useDownload();
  const { language, ...scope } = query;
  return (
    <QueryView compact query={useReport(scope)}>
      {(report) =>
        report.compliance.planned === 0 ? (
          <EmptyState
            compact
            icon="calendar"
            title={t('proof.empty')}
            message={t('proof.emptyHint')}
          />
        ) : (
          <Stack>
            <Band>
              <Columns min={130}>
                {(['compliance', 'verified'] as const).map((criterion) => {
                  const score = report.scores[criterion];
                  return (
                    <Figure
                      key={criterion}
                      label={t(`proof.${criterion}`)}
                      value={percent(score.percent)}
                      fraction={fraction(score.part, score.whole)}
                    />
                  );
                })}
              </Columns>
            </Band>
            <NightUnderWay report={report} range={scope} onChange={onChangeRange} />
            <Columns min={220} gap="sm">
              <ExportButton
                variant="primary"
                large
                icon="file-text"
                label={t('proof.pdf')}
                onPress={() => download('getProof', { query: { ...query, format: 'pdf' } })}
              />
              <ExportButton
                large
                icon="file-spreadsheet"
                label={t('proof.xlsx')}
                onPress={() => download('getProof', { query: { ...query, format: 'xlsx' } })}
              />
            </Columns>
          </Stack>
        )
      }
    </QueryView>
  );
}

function ProofForm({ usualBuildingId }: { usualBuildingId: string }): ReactNode {
  const { t } = useTranslation();
  const yesterday = addDays(useToday(), -1);
  const [filters, change] = useReportFilters({ from: addDays(yesterday, -29), to: yesterday });
  const { from, to, buildingId = usualBuildingId } = filters;
  const [language, setLanguage] = useState(useLanguage()[0]);
  return (
    <>
      <Columns min={260} gap="lg">
        <BuildingField
          label={t('common.building')}
          value={buildingId}
          onChange={(chosen) => change({ buildingId: chosen })}
        />
        <DateRangeField label={t('common.period')} value={{ from, to }} onChange={change} />
      </Columns>
      <ChoiceField
        inline
        label={t('proof.language')}
        options={languageOptions(t)}
        value={language}
        onChange={setLanguage}
      />
      <Preview query={{ from, to, buildingId, language }} onChangeRange={change} />
      <Section title={t('proof.contents')}>
        <ListRow icon="eye" title={t('proof.shown')} subtitle={t('proof.shownHint')} />
        <ListRow icon="eye-off" title={t('proof.hidden')} subtitle={t('proof.hiddenHint')} />
      </Section>
    </>
  );
}

export function ProofScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen narrow title={t('navigation.proof')}>
      <QueryView query={useBuildings()}>
        {([first]) =>
          first ? (
            <ProofForm usualBuildingId={first.id} />
          ) : (
            <EmptyState
              icon="building"
              title={t('proof.noBuildings')}
              message={t('proof.noBuildingsHint')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailsSection } from '../features/organisation/details-section';
import { Columns, Screen, Section } from '../ui';
import { useEntries } from './entries';
import { EntryRow } from './entry-row';

/** The way to every screen that the navigation table puts under Organisation. */
export function OrganisationScreen(): ReactNode {
  const { t } = useTranslation();
  const entries = useEntries().filter(({ under }) => under === 'organisation');
  const hints: Partial<Record<string, string>> = t('organisation.hub', { returnObjects: true });
  return (
    <Screen title={t('navigation.organisation')}>
      <Columns gap="xxl">
        <Section title={t('organisation.howItWorks')}>
          {entries.map((entry) => (
            <EntryRow key={entry.name} entry={entry} subtitle={hints[entry.name]} />
          ))}
        </Section>
        <DetailsSection />
      </Columns>
    </Screen>
  );
}

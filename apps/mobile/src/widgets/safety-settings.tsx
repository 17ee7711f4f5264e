import { POCKET_TEST_LENGTH, type PocketReport } from '@ronde/client';
import { SECOND } from '@ronde/rules';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useNow } from '../i18n';
import { useClient, useServices } from '../runtime';
import { Band, Banner, Facts, ListRow, ProgressBar, Section, Sheet, Text, type Tone } from '../ui';
import { BackgroundAccessNotice } from './background-access-notice';

const RING_FOR = 2 * SECOND;

const TONES: Record<PocketReport['verdict'], Tone> = {
  passed: 'good',
  interrupted: 'danger',
  silent: 'danger',
  not_locked: 'wait',
};

export function SafetySettings(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Section title={t('safety.title')}>
      <ListRow
        icon="shield-check"
        title={t('safety.pocketTest.title')}
        subtitle={t('safety.pocketTest.summary')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PocketTestSheet onClose={() => setIsOpen(false)} />}
    </Section>
  );
}

function PocketTestSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [step, setStep] = useState<'ready' | 'running' | PocketReport>('ready');
  const label = t(step === 'ready' ? 'safety.pocketTest.start' : 'safety.pocketTest.again');
  return (
    <Sheet
      title={t('safety.pocketTest.title')}
      onClose={onClose}
      mainAction={step === 'running' ? undefined : { label, onPress: () => setStep('running') }}
    >
      {step === 'ready' && <Text>{t('safety.pocketTest.instructions')}</Text>}
      {step === 'running' && <Running onDone={setStep} />}
      {typeof step === 'object' && <Report {...step} />}
      <BackgroundAccessNotice />
    </Sheet>
  );
}

function Running({ onDone }: { onDone: (report: PocketReport) => void }): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const { alarm, clock } = useServices();
  const now = useNow(SECOND);
  const [startedAt] = useState(now);
  const elapsed = Math.min(now - startedAt, POCKET_TEST_LENGTH);

  useEffect(
    () =>
      client.startPocketTest((report) => {
        // Kept awake, or no timer would run to silence it.
        const stops = [alarm.start(), client.awake.hold()];
        clock.after(RING_FOR, () => stops.forEach((stop) => stop()));
        onDone(report);
      }),
    [client, alarm, clock, onDone],
  );

  return (
    <Band tone="accent">
      <Text variant="heading">{t('safety.pocketTest.running')}</Text>
      <ProgressBar
        label={t('safety.pocketTest.title')}
        value={elapsed}
        total={POCKET_TEST_LENGTH}
      />
      <Text tabular>
        {t('safety.pocketTest.left', { count: Math.ceil((POCKET_TEST_LENGTH - elapsed) / SECOND) })}
      </Text>
    </Band>
  );
}

function Report({ verdict, samples, longestGapMs }: PocketReport): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const longestGap = t('safety.pocketTest.seconds', { count: Math.ceil(longestGapMs / SECOND) });
  return (
    <>
      <Banner
        tone={TONES[verdict]}
        title={t(`safety.pocketTest.verdict.${verdict}`)}
        message={t(`safety.pocketTest.advice.${verdict}`)}
      />
      <Facts
        items={[
          { label: t('safety.pocketTest.samples'), value: format.number(samples) },
          { label: t('safety.pocketTest.longestGap'), value: longestGap },
        ]}
      />
    </>
  );
}

import { SETUP_STEPS, type Setup } from '@ronde/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n';
import { useMe } from '../../runtime';
import {
  Band,
  Columns,
  DoorPlate,
  ListRow,
  ProgressBar,
  QueryView,
  Row,
  Screen,
  Section,
  Status,
  Text,
} from '../../ui';
import { useOnlyBuildingId } from '../places/queries';
import { useSetup } from './queries';

type Step = keyof Setup;

/** Goes as far into a step as it can: to its form, where it has one. */
function useOpenStep(): (step: Step) => void {
  const buildingId = useOnlyBuildingId();
  const rooms = buildingId ? `/buildings/${buildingId}` : '/buildings';
  const paths: Record<Step, string> = {
    building: '/buildings?add=1',
    rooms,
    stickers: '/walk-and-tag',
    rollout: rooms,
    employees: '/employees?add=1',
    route: '/routes/new',
    night: '/schedule',
    drill: '/alert-rules',
  };
  return (step) => router.push(paths[step]);
}

export function SetupScreen(): ReactNode {
  const { t } = useTranslation();
  const setup = useSetup();
  const openStep = useOpenStep();
  const { name } = useMe().organisation;
  const next = SETUP_STEPS.find((step) => setup.data?.[step] === false);
  return (
    <Screen
      title={t('organisation.checklist')}
      subtitle={name}
      mainAction={
        next
          ? {
              label: t(`organisation.step.${next}`),
              icon: 'arrow-right',
              onPress: () => openStep(next),
            }
          : setup.data && {
              label: t('navigation.dashboard'),
              icon: 'arrow-right',
              onPress: () => router.dismissTo('/dashboard'),
            }
      }
    >
      <Columns gap="xxl" weights={[5, 1]}>
        <QueryView query={setup}>{(done) => <Checklist done={done} next={next} />}</QueryView>
        <Section title={t('organisation.shortcuts')}>
          <ListRow
            icon="file-spreadsheet"
            title={t('organisation.importInstead')}
            subtitle={t('organisation.importInsteadHint')}
            onPress={() => router.push('/import')}
          />
          <ListRow
            icon="toggle-right"
            title={t('navigation.modules')}
            subtitle={t('organisation.hub.modules')}
            onPress={() => router.push('/modules')}
          />
        </Section>
      </Columns>
    </Screen>
  );
}

function Checklist({ done, next }: { done: Setup; next?: Step }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const openStep = useOpenStep();
  const count = SETUP_STEPS.filter((step) => done[step]).length;
  return (
    <View>
      <Band tone={next ? 'neutral' : 'good'}>
        <Row gap="lg" justify="space-between">
          <Text variant="lead">{t(next ? 'organisation.toFirstNight' : 'organisation.ready')}</Text>
          <Text variant="title" tabular style={{ flexShrink: 0 }}>
            {format.fraction(count, SETUP_STEPS.length)}
          </Text>
        </Row>
        <ProgressBar
          label={t('organisation.checklist')}
          value={count}
          total={SETUP_STEPS.length}
          tone={next ? 'accent' : 'good'}
        />
      </Band>
      {SETUP_STEPS.map((step, index) => (
        <ListRow
          key={step}
          leading={<DoorPlate number={String(index + 1)} current={step === next} />}
          title={t(`organisation.step.${step}`)}
          subtitle={
            done[step] ? (
              <Status tone="good" label={t('common.done')} />
            ) : (
              t(`organisation.stepHint.${step}`)
            )
          }
          onPress={() => openStep(step)}
        />
      ))}
    </View>
  );
}

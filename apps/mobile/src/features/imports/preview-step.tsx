import type { ImportResult } from '@ronde/contract';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText, useFormat } from '../../i18n';
import { useApi, useWrite } from '../../runtime';
import { Band, Banner, ProgressBar, Row, Screen, Text, type Action } from '../../ui';
import { sendImport, type Draft } from './draft';
import { OutcomeTable } from './outcome-table';

const SCREENS = { rooms: '/buildings', staff: '/employees', routes: '/routes' };
const PROGRESS_EVERY_MS = 400;

interface Props {
  draft: Draft;
  preview: ImportResult;
  onBack: () => void;
  onDone: () => void;
}

export function PreviewStep({ draft, preview, onBack, onDone }: Props): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const errorText = useErrorText();
  const { kind } = draft;
  const save = useWrite(
    () => sendImport(api, draft, false),
    ['places', 'people', 'users', 'routes', 'setup'],
  );
  const changes = preview.created + preview.updated;
  const finished = save.isSuccess || changes === 0;

  function whatNext({ created }: ImportResult): string | undefined {
    if (created === 0) return undefined;
    const arePlanned = kind === 'rooms' && draft.options.rolloutStatus === 'planned';
    return t(`imports.next.${arePlanned ? 'planned' : kind}`);
  }

  function state(): ReactNode {
    if (save.isPending) return <Progress total={kind === 'rooms' ? changes : undefined} />;
    if (save.data)
      return <Banner tone="good" title={t('imports.finished')} message={whatNext(save.data)} />;
    if (save.error)
      return (
        <Banner tone="danger" title={errorText(save.error)} message={t('imports.failedHint')} />
      );
    if (changes === 0) return <Banner title={t('imports.nothingToDo')} />;
    return (
      <Banner
        title={t('imports.notSavedYet')}
        message={kind === 'staff' && preview.created > 0 ? t('imports.willInvite') : undefined}
      />
    );
  }

  const confirm: Action = {
    label: t('imports.confirm'),
    icon: 'check',
    loading: save.isPending,
    onPress: () => save.mutate(),
  };
  const leave: Action = {
    label: t(`imports.see.${kind}`),
    onPress() {
      onDone();
      router.navigate(SCREENS[kind]);
    },
  };

  return (
    <Screen
      fill
      title={t(`imports.start.${kind}`)}
      subtitle={draft.file.name}
      back={save.isSuccess ? onDone : onBack}
      mainAction={finished ? leave : confirm}
    >
      {state()}
      <OutcomeTable kind={kind} result={{ ...preview, ...save.data }} />
    </Screen>
  );
}

/** Only rooms come in numbers that are worth counting off. */
function Progress({ total }: { total?: number }): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const format = useFormat();
  const { data: ready = 0 } = useQuery({
    queryKey: ['import-progress'],
    // The count falls again as the server tidies up.
    queryFn: async ({ client, queryKey }) =>
      Math.max((await api.getImportProgress()).ready, client.getQueryData<number>(queryKey) ?? 0),
    enabled: total !== undefined,
    refetchInterval: PROGRESS_EVERY_MS,
    gcTime: 0,
  });
  return (
    <Band tone="accent" gap="sm">
      <Row justify="space-between">
        <Text variant="strong" role="status">
          {t('imports.importing')}
        </Text>
        {total !== undefined && <Text tabular>{format.fraction(ready, total)}</Text>}
      </Row>
      {total !== undefined && (
        <ProgressBar label={t('imports.importing')} value={ready} total={total} />
      )}
    </Band>
  );
}

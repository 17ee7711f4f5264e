import { IMPORT_KINDS, MAX_UPLOAD_MB, type ImportKind, type TableFormat } from '@ronde/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../runtime';
import { Button, Row, Screen, Section, Text, useAttempt, useToast } from '../../ui';
import { ExportButton } from '../../widgets/export-button';
import { useDownload } from '../../widgets/use-download';
import type { Draft } from './draft';

const FORMATS: TableFormat[] = ['xlsx', 'csv'];

export function StartStep({ onPicked }: { onPicked: (draft: Draft) => void }): ReactNode {
  const { t } = useTranslation();
  const { kind: wanted = 'rooms', building } = useLocalSearchParams<{
    kind?: string;
    building?: string;
  }>();
  const { files, newId } = useServices();
  const attempt = useAttempt();
  const toast = useToast();
  const download = useDownload();

  async function pick(kind: ImportKind): Promise<void> {
    const file = await files.pick();
    if (!file) return;
    if (file.content.size > MAX_UPLOAD_MB * 1024 * 1024) {
      toast(t('problems.file_too_large', { max: MAX_UPLOAD_MB }), { danger: true });
    } else {
      onPicked({
        id: newId(),
        kind,
        file,
        options: {
          rolloutStatus: 'planned',
          countryCode: '+1',
          ...(kind === 'rooms' && building && { building }),
        },
      });
    }
  }

  return (
    <Screen narrow title={t('imports.title')}>
      <Text color="muted">{t('imports.intro')}</Text>
      {IMPORT_KINDS.map((kind) => (
        <Section
          key={kind}
          title={t(`imports.kind.${kind}`)}
          hint={t(`imports.about.${kind}`)}
          gap="md"
        >
          <Row wrap>
            <Button
              variant={kind === wanted ? 'primary' : 'secondary'}
              icon="upload"
              label={t(`imports.start.${kind}`)}
              onPress={() => attempt(pick(kind))}
              style={{ minWidth: 220, flexGrow: 1 }}
            />
            <Row wrap style={{ flexShrink: 1 }}>
              {FORMATS.map((format) => (
                <ExportButton
                  key={format}
                  variant="quiet"
                  label={t(`imports.export.${format}`)}
                  aria-label={t('ui.labelled', {
                    label: t(`imports.export.${format}`),
                    value: t(`imports.kind.${kind}`),
                  })}
                  onPress={() => download('exportTable', { params: { kind }, query: { format } })}
                />
              ))}
            </Row>
          </Row>
        </Section>
      ))}
    </Screen>
  );
}

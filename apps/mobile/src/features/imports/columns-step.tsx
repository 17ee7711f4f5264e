import { ApiError } from '@ronde/client';
import type { ImportOptions, ImportResult } from '@ronde/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n';
import { useApi } from '../../runtime';
import { Banner, ChoiceField, PickerField, QueryView, Screen, type Option } from '../../ui';
import { ColumnsForm } from './columns-form';
import { sendImport, type Draft } from './draft';

const ENCODINGS = ['UTF-8', 'Windows-1252', 'UTF-16', 'Macintosh'] as const;

interface Props {
  draft: Draft;
  onBack: () => void;
  onChange: (state: { draft: Draft; preview?: ImportResult }) => void;
}

/** Shows how the server reads the file, and lets that be put right. */
export function ColumnsStep({ draft, onBack, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const errorText = useErrorText();
  const { kind, file } = draft;
  const { sheet, encoding } = draft.options;
  const layout = useQuery({
    queryKey: ['import-layout', draft.id, sheet, encoding],
    queryFn: () =>
      api.inspectImport({
        params: { kind },
        body: { file: file.content, options: { sheet, encoding } },
      }),
    staleTime: Infinity,
  });
  const header = { title: t(`imports.start.${kind}`), subtitle: file.name, back: onBack };

  function reread(changes: ImportOptions): void {
    onChange({
      draft: { ...draft, options: { ...draft.options, ...changes, columns: undefined } },
    });
  }

  async function preview(options: ImportOptions): Promise<void> {
    const ready = { ...draft, options };
    onChange({ draft: ready, preview: await sendImport(api, ready, true) });
  }

  const encodings = {
    label: t('imports.encoding'),
    hint: t('imports.encodingHint'),
    options: ENCODINGS.map((name): Option => ({
      value: name,
      label: name,
      detail: t(`imports.encodings.${name}`),
    })),
    value: encoding ?? ENCODINGS[0],
    onChange: (name: string | null) => reread({ encoding: name ?? undefined }),
  };
  const source = layout.data?.sheet ? (
    <PickerField
      label={t('imports.sheet')}
      icon="file-spreadsheet"
      options={layout.data.sheets.map((name) => ({ value: name, label: name }))}
      value={layout.data.sheet}
      onChange={(name) => reread({ sheet: name ?? undefined })}
    />
  ) : (
    <PickerField {...encodings} />
  );

  if (layout.data) {
    return (
      <ColumnsForm
        key={`${sheet}/${encoding}`}
        header={header}
        draft={draft}
        layout={layout.data}
        onSubmit={preview}
      >
        {source}
      </ColumnsForm>
    );
  }
  const refusal = layout.error instanceof ApiError ? layout.error : undefined;
  return (
    <Screen narrow {...header}>
      {refusal ? (
        <Banner tone="wait" title={t('imports.unreadable')} message={errorText(refusal)} />
      ) : (
        <QueryView query={layout}>{() => null}</QueryView>
      )}
      {refusal?.field === 'encoding' && <ChoiceField {...encodings} />}
    </Screen>
  );
}

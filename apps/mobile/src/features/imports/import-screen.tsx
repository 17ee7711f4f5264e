import type { ImportResult } from '@ronde/contract';
import { useState, type ReactNode } from 'react';
import { ColumnsStep } from './columns-step';
import type { Draft } from './draft';
import { PreviewStep } from './preview-step';
import { StartStep } from './start-step';

export function ImportScreen(): ReactNode {
  const [{ draft, preview }, setState] = useState<{ draft?: Draft; preview?: ImportResult }>({});
  const restart = (): void => setState({});
  if (!draft) return <StartStep onPicked={(picked) => setState({ draft: picked })} />;
  if (!preview) return <ColumnsStep draft={draft} onBack={restart} onChange={setState} />;
  return (
    <PreviewStep
      draft={draft}
      preview={preview}
      onBack={() => setState({ draft })}
      onDone={restart}
    />
  );
}

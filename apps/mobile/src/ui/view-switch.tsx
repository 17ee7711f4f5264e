import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Stack } from './layout';
import type { Option } from './option';
import { Segmented } from './segmented';
import { useIsDesk } from './theme';

interface Props<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  /** The chosen view's own controls: across from it at a desk, under it on a phone. */
  children?: ReactNode;
}

/** Switches between the views of one screen. */
export function ViewSwitch<Value>({ children, ...choice }: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const bar = <Segmented label={t('ui.view')} {...choice} />;
  return useIsDesk() ? (
    <Row wrap justify="space-between">
      {bar}
      {children}
    </Row>
  ) : (
    <Stack gap="sm">
      {bar}
      {children}
    </Stack>
  );
}

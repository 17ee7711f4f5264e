import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, type Action } from '../button';
import { IconButton } from '../icon-button';
import { Row, Stack } from '../layout';
import { Text, TextOrNode } from '../text';
import { useIsDesk, useTheme } from '../theme';
import { space } from '../tokens';
import { QuestionOutlet, ToastOutlet, useLayer } from './notice-outlet';
import { Panel } from './panel';

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  mainAction?: Action;
  /** A second button beside the main one, such as Delete. */
  otherAction?: Action;
  /** Stays in view above the buttons. */
  footer?: ReactNode;
  /** Tall, with a body that does its own scrolling. */
  fill?: boolean;
  wide?: boolean;
  children: ReactNode;
}

/** A bottom sheet on a phone and a dialog at a desk. It is open for as long as it is mounted. */
export function Sheet({
  title,
  subtitle,
  onClose,
  mainAction,
  otherAction,
  footer,
  fill,
  wide,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isDesk = useIsDesk();
  const { layer, covered } = useLayer();
  const gutter = { paddingHorizontal: isDesk ? space.xl : space.lg, borderColor: colors.rule };
  const hasButtons = Boolean(mainAction ?? otherAction);
  return (
    <Panel
      label={title}
      onClose={onClose}
      covered={covered}
      above={
        <>
          <ToastOutlet layer={layer} />
          <QuestionOutlet layer={layer} />
        </>
      }
      style={[fill && styles.tall, wide && isDesk && styles.wide]}
    >
      <Row style={[gutter, styles.header, !isDesk && styles.low]}>
        <Stack grow gap="none">
          <Text level={2} variant="heading">
            {title}
          </Text>
          <TextOrNode color="muted">{subtitle}</TextOrNode>
        </Stack>
        <Row style={styles.close}>
          <IconButton icon="x" label={t('common.close')} large={!isDesk} onPress={onClose} />
        </Row>
      </Row>
      {fill ? (
        <Stack grow gap="sm" style={[gutter, styles.filling]}>
          {children}
        </Stack>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[gutter, styles.scrolling]}
        >
          {children}
        </ScrollView>
      )}
      {(hasButtons || footer) && (
        <Stack style={[gutter, styles.footer]}>
          {footer}
          {hasButtons && (
            <Stack gap="sm" style={isDesk && styles.sideBySide}>
              {otherAction && <Button large={!isDesk && !mainAction} {...otherAction} />}
              {mainAction && <Button variant="primary" large={!isDesk} {...mainAction} />}
            </Stack>
          )}
        </Stack>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  tall: { height: 680 },
  wide: { width: 820 },
  header: { paddingVertical: space.md, borderBottomWidth: 1 },
  low: { paddingVertical: space.sm },
  close: { marginRight: -space.md },
  filling: { paddingTop: space.lg },
  scrolling: { gap: space.lg, paddingTop: space.lg, paddingBottom: space.xl },
  footer: { paddingVertical: space.md, borderTopWidth: 1 },
  sideBySide: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});

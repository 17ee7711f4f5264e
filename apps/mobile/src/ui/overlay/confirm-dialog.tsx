import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../button';
import { Stack } from '../layout';
import { Text, TextOrNode } from '../text';
import { useIsDesk } from '../theme';
import { space } from '../tokens';
import type { Question } from './notices';
import { Panel } from './panel';

interface Props {
  question: Question;
  onAnswer: (confirmed: boolean) => void;
}

export function ConfirmDialog({ question, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), danger } = question;
  return (
    <Panel label={title} onClose={() => onAnswer(false)} style={isDesk && styles.narrow}>
      <ScrollView contentContainerStyle={styles.content}>
        <Stack gap="sm">
          <Text level={2} variant="heading">
            {title}
          </Text>
          <TextOrNode color="muted">{message}</TextOrNode>
        </Stack>
        <Stack gap="sm" style={isDesk && styles.sideBySide}>
          <Button label={cancelLabel} large={!isDesk} onPress={() => onAnswer(false)} />
          <Button
            variant="primary"
            label={confirmLabel}
            danger={danger}
            large={!isDesk}
            onPress={() => onAnswer(true)}
          />
        </Stack>
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  narrow: { width: 460 },
  content: { padding: space.xl, gap: space.xl },
  sideBySide: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});

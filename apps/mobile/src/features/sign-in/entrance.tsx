import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useLanguage } from '../../runtime';
import { Button, Icon, Logo, Row, space, Stack, Text, useIsDesk, useTheme } from '../../ui';

interface Props {
  title: string;
  intro?: string;
  children: ReactNode;
}

/** The frame of every screen that comes before sign-in. */
export function Entrance({ title, intro, children }: Props): ReactNode {
  const { colors } = useTheme();
  const isDesk = useIsDesk();
  return (
    <SafeAreaView role="main" style={[styles.page, { backgroundColor: colors.ground }]}>
      {isDesk && <LobbySign />}
      <KeyboardAvoidingView behavior="padding" style={styles.grow}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrolling}>
          <Row justify={isDesk ? 'flex-end' : 'space-between'}>
            {!isDesk && <Brand color="ink" />}
            <LanguageButton />
          </Row>
          <Stack gap="lg" style={[styles.column, isDesk && styles.centred]}>
            <Stack gap="xs">
              <Text level={1} variant="title">
                {title}
              </Text>
              {intro !== undefined && <Text color="muted">{intro}</Text>}
            </Stack>
            {children}
          </Stack>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

function Brand({ color }: { color: 'ink' | 'onSign' }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Logo />
      <Text variant="title" color={color}>
        {t('common.appName')}
      </Text>
    </Row>
  );
}

function LanguageButton(): ReactNode {
  const { t } = useTranslation();
  const [language, choose] = useLanguage();
  const other = language === 'en' ? 'fr' : 'en';
  return (
    <Button
      variant="quiet"
      icon="languages"
      label={t(`vocabulary.language.${other}`)}
      onPress={() => choose(other)}
    />
  );
}

const DIRECTORY = [
  { name: 'rooms', icon: 'nfc' },
  { name: 'hours', icon: 'clock' },
  { name: 'safety', icon: 'shield-check' },
] as const;

function LobbySign(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Stack justify="space-between" style={[styles.sign, { backgroundColor: colors.sign }]}>
      <Brand color="onSign" />
      <View style={{ borderTopWidth: 2, borderColor: colors.onSign }}>
        {DIRECTORY.map(({ name, icon }) => (
          <Row key={name} gap="xl" style={[styles.line, { borderColor: colors.outline }]}>
            <Icon name={icon} size={36} color="onSign" />
            <Text variant="title" color="onSign">
              {t(`signIn.directory.${name}`)}
            </Text>
          </Row>
        ))}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row' },
  grow: { flex: 1 },
  scrolling: { flexGrow: 1, gap: space.xl, padding: space.lg },
  column: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  centred: { flexGrow: 1, justifyContent: 'center', paddingBottom: space.xxxl },
  sign: { width: '42%', maxWidth: 640, padding: space.xxxl },
  line: { paddingVertical: space.xl, borderBottomWidth: 1 },
});

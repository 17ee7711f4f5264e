import { router } from 'expo-router';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from './button';
import { IconButton } from './icon-button';
import { Row, Stack } from './layout';
import { Menu } from './overlay/menu';
import { ScreenSlots } from './screen-slots';
import { Text, TextOrNode } from './text';
import { useIsDesk, useIsWide } from './theme';
import { deskBarHeight, largeTextScale, space, topBarHeight } from './tokens';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** The path to go to when there is no screen to go back to, or what to do instead. */
  back?: string | (() => unknown);
  /** Buttons on a wide screen. Otherwise one with an icon stays and several fold into a menu. */
  actions?: readonly Action[];
  mainAction?: Action;
}

export function goBack(fallback: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function ScreenHeader({
  title,
  subtitle,
  back,
  actions = [],
  mainAction,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const isWide = useIsWide();
  const Actions = isWide ? SpreadActions : FoldedActions;
  const { topBar } = useContext(ScreenSlots);
  return (
    <Row style={isDesk ? styles.desk : styles.phone}>
      {back !== undefined && (
        <View style={styles.back}>
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            large={!isDesk}
            onPress={typeof back === 'string' ? () => goBack(back) : back}
          />
        </View>
      )}
      <Stack grow gap="none" style={!isWide && actions.length > 0 && styles.beforeIcon}>
        <Text
          level={1}
          variant={isWide ? 'title' : 'heading'}
          numberOfLines={2}
          maxFontSizeMultiplier={largeTextScale}
        >
          {title}
        </Text>
        <TextOrNode
          variant={isWide ? 'body' : 'caption'}
          color="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={largeTextScale}
        >
          {subtitle}
        </TextOrNode>
      </Stack>
      <Actions actions={actions} />
      {isDesk && mainAction && <Button variant="primary" {...mainAction} />}
      {topBar}
    </Row>
  );
}

function SpreadActions({ actions }: { actions: readonly Action[] }): ReactNode {
  const shown = actions.length > 2 ? 1 : 2;
  return (
    <>
      <Menu actions={actions.slice(shown)} />
      {actions.slice(0, shown).map((action) => (
        <Button key={action.label} {...action} />
      ))}
    </>
  );
}

function FoldedActions({ actions }: { actions: readonly Action[] }): ReactNode {
  const [first, second] = actions;
  return first?.icon && !second ? (
    <IconButton {...first} icon={first.icon} />
  ) : (
    <Menu actions={actions} />
  );
}

const styles = StyleSheet.create({
  phone: { minHeight: topBarHeight, paddingHorizontal: space.lg, paddingVertical: space.xs },
  desk: { minHeight: deskBarHeight, paddingHorizontal: space.xxl, paddingVertical: space.sm },
  // An icon's button has blank edges of its own, so the title takes the gaps beside it.
  back: { marginLeft: -space.md, marginRight: -space.sm },
  beforeIcon: { marginRight: -space.sm },
});

import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import type { Action } from '../button';
import { Icon } from '../icon';
import { IconButton } from '../icon-button';
import { Text, TextOrNode } from '../text';
import { useIsDesk, useTheme } from '../theme';
import { radius, space, target } from '../tokens';
import { Touchable } from '../touchable';
import { Backdrop } from './backdrop';
import { ModalLayer } from './modal-layer';
import { Panel } from './panel';

interface Props {
  actions: readonly Action[];
  /** What the actions apply to, where a screen has many menus. */
  subject?: string;
}

/** Actions behind a button: they drop from it at a desk, and rise from the bottom on a phone. */
export function Menu({ actions, subject }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isDesk = useIsDesk();
  const window = useWindowDimensions();
  const button = useRef<View>(null);
  const [place, setPlace] = useState<ViewStyle | 'bottom'>();
  if (actions.length === 0) return null;

  const label = subject ? t('ui.actionsFor', { subject }) : t('ui.moreActions');
  const close = (): void => setPlace(undefined);
  const dropDown = (): void =>
    button.current?.measureInWindow((x, y, width, height) => {
      const fitsBelow = y + height + (actions.length + 1) * target.regular < window.height;
      setPlace({
        right: window.width - x - width,
        ...(fitsBelow ? { top: y + height } : { bottom: window.height - y }),
      });
    });

  const items = (
    <View role="menu" aria-label={label}>
      {actions.map((action) => (
        <Touchable
          key={action.label}
          role="menuitem"
          disabled={action.disabled || action.loading}
          style={[styles.item, { minHeight: isDesk ? target.regular : target.large }]}
          onPress={() => {
            close();
            // The menu leaves first, since the action may open a modal of its own.
            requestAnimationFrame(() => action.onPress());
          }}
        >
          {action.icon && <Icon name={action.icon} color={action.danger ? 'danger' : 'muted'} />}
          <Text variant="strong" color={action.danger ? 'danger' : 'ink'}>
            {action.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );

  return (
    <>
      <IconButton
        ref={button}
        icon="ellipsis-vertical"
        color="muted"
        label={label}
        onPress={isDesk ? dropDown : () => setPlace('bottom')}
      />
      {place === 'bottom' && (
        <Panel label={label} onClose={close}>
          <ScrollView contentContainerStyle={styles.sheet}>
            <TextOrNode variant="heading" style={styles.subject}>
              {subject}
            </TextOrNode>
            {items}
            <Touchable
              onPress={close}
              style={[styles.item, styles.cancel, { borderColor: colors.rule }]}
            >
              <Icon name="x" color="muted" />
              <Text variant="strong" color="muted">
                {t('common.close')}
              </Text>
            </Touchable>
          </ScrollView>
        </Panel>
      )}
      {typeof place === 'object' && (
        <ModalLayer label={label} onClose={close}>
          <Backdrop onPress={close} />
          <View
            style={[
              styles.dropDown,
              place,
              { backgroundColor: colors.ground, borderColor: colors.outline },
            ]}
          >
            {items}
          </View>
        </ModalLayer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.lg },
  sheet: { paddingTop: space.sm },
  subject: { paddingHorizontal: space.lg, paddingVertical: space.md },
  cancel: { minHeight: target.large, borderTopWidth: 1, marginTop: space.sm },
  dropDown: {
    position: 'absolute',
    minWidth: 220,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius,
  },
});

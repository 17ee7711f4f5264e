import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { DoorPlate } from '../door-plate';
import { Icon } from '../icon';
import type { IconName } from '../icons';
import { Text } from '../text';
import { useHasLargeText, useTheme } from '../theme';
import { radius, space, target } from '../tokens';
import { Touchable } from '../touchable';

interface Props {
  field: { label: string; placeholder?: string; disabled?: boolean };
  /** What is chosen, in words. */
  text: string | undefined;
  plate?: string;
  icon?: IconName;
  invalid: boolean;
  /** The sheet that it opens. */
  children: (close: () => void) => ReactNode;
}

/** Looks like an input, and opens a sheet to choose in. */
export function SelectBox({ field, text, plate, icon, invalid, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const lines = useHasLargeText() ? 2 : 1;
  const [open, setOpen] = useState(false);
  const shown = text ?? field.placeholder ?? t('ui.choose');
  return (
    <>
      <Touchable
        aria-label={t('ui.labelled', {
          label: field.label,
          value: plate ? `${plate} ${shown}` : shown,
        })}
        aria-expanded={open}
        disabled={field.disabled}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={[
          styles.box,
          { borderColor: invalid ? colors.danger : colors.outline },
          plate !== undefined && styles.plated,
        ]}
      >
        {icon && <Icon name={icon} color="muted" />}
        {plate !== undefined && <DoorPlate number={plate} />}
        <Text
          color={text === undefined ? 'muted' : 'ink'}
          numberOfLines={lines}
          style={styles.text}
        >
          {shown}
        </Text>
        <Icon name="chevron-down" color="muted" />
      </Touchable>
      {open && children(() => setOpen(false))}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: target.regular,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius,
  },
  plated: { paddingLeft: 5 },
  text: { flexGrow: 1 },
});

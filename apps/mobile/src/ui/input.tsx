import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icons';
import { TextOrNode } from './text';
import { useTheme } from './theme';
import { fonts, radius, space, target, typeScale } from './tokens';

interface Props extends TextInputProps {
  icon?: IconName;
  /** A unit or a button, inside the box at its end. */
  suffix?: ReactNode;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** The bare box that text is typed in. Fields add the label and the error. */
export function Input({
  icon,
  suffix,
  invalid,
  style,
  onFocus,
  onBlur,
  ...rest
}: Props): ReactNode {
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const restingEdge = focused ? colors.accent : colors.outline;
  const edge = invalid ? colors.danger : restingEdge;
  return (
    <View
      style={[
        styles.box,
        {
          borderColor: edge,
          outlineColor: edge,
          backgroundColor: rest.readOnly ? colors.band : colors.ground,
        },
        focused && styles.focused,
      ]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color="muted" />
        </View>
      )}
      <TextInput
        aria-invalid={invalid}
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholderTextColor={colors.muted}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, rest.multiline && styles.multiline, { color: colors.ink }, style]}
      />
      <View style={styles.suffix}>
        <TextOrNode color="muted" style={styles.unit}>
          {suffix}
        </TextOrNode>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius },
  focused: { outlineWidth: 1, outlineStyle: 'solid' },
  icon: { marginLeft: space.md, marginRight: -space.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: target.regular - 2,
    paddingHorizontal: space.md,
    paddingTop: 4,
    paddingBottom: 0,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.size,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { paddingTop: space.md, paddingBottom: space.sm, textAlignVertical: 'top' },
  suffix: { margin: -1 },
  unit: { paddingRight: space.md },
});

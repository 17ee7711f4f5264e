import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { useTheme } from './theme';
import { radius } from './tokens';

export type MarkKind = 'checkbox' | 'radio' | 'switch';

/** The picture of a checkbox, a radio button or a switch. The row around it is the control. */
export function Mark({ kind, checked }: { kind: MarkKind; checked: boolean | 'mixed' }): ReactNode {
  const { colors } = useTheme();
  const edge = { borderColor: checked ? colors.accent : colors.outline };
  const fill = checked && { backgroundColor: colors.accent };
  switch (kind) {
    case 'radio':
      return (
        <View style={[styles.box, styles.round, edge]}>
          <View style={[styles.dot, fill]} />
        </View>
      );
    case 'checkbox':
      return (
        <View style={[styles.box, edge, fill]}>
          {checked && (
            <Icon name={checked === 'mixed' ? 'minus' : 'check'} size={16} color="onAccent" />
          )}
        </View>
      );
    case 'switch':
      return (
        <View style={[styles.track, edge, fill, checked && styles.on]}>
          <View
            style={[styles.knob, { backgroundColor: checked ? colors.onAccent : colors.outline }]}
          >
            {checked && <Icon name="check" size={16} color="accent" />}
          </View>
        </View>
      );
  }
}

const styles = StyleSheet.create({
  box: {
    width: 22,
    height: 22,
    borderWidth: 2,
    borderRadius: radius,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: 11 },
  dot: { width: 12, height: 12, borderRadius: 6 },
  track: { width: 50, padding: 2, borderWidth: 2, borderRadius: radius },
  on: { alignItems: 'flex-end' },
  knob: { width: 20, height: 20, borderRadius: 2, alignItems: 'center', justifyContent: 'center' },
});

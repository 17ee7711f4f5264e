import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Mark } from '../mark';
import { radius, target } from '../tokens';
import { Touchable } from '../touchable';
import type { Selection } from './types';

interface Props {
  label: string;
  selection: Selection;
  /** The rows that it selects: one, or all that show. */
  keys: readonly string[];
}

export function Selector({ label, selection, keys }: Props): ReactNode {
  const some = keys.some((key) => selection.keys.has(key));
  const all = some && keys.every((key) => selection.keys.has(key));
  const checked = all || (some && 'mixed');

  function toggle(): void {
    const next = new Set(selection.keys);
    for (const key of keys) {
      if (all) next.delete(key);
      else next.add(key);
    }
    selection.onChange(next);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={toggle}
      style={styles.selector}
    >
      <Mark kind="checkbox" checked={checked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  selector: {
    width: target.regular,
    height: target.regular,
    borderRadius: radius,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

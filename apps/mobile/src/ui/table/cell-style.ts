import type { ViewStyle } from 'react-native';
import { space } from '../tokens';
import type { Column } from './types';

/** Shared by a column's head and its cells, so that they line up. */
export function cellStyle<Item>({ width, flex = 1, align }: Column<Item>): ViewStyle {
  return {
    ...(width === undefined ? { flex } : { width }),
    flexDirection: 'column',
    alignItems: align === 'right' ? 'flex-end' : 'stretch',
    paddingHorizontal: space.md,
  };
}

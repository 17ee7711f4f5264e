import { useQuery } from '@tanstack/react-query';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../icon';
import { Row } from '../layout';
import { rowBleed } from '../list-row';
import { Text, TextOrNode } from '../text';
import { useTheme } from '../theme';
import { boxedTextScale, radius, space, typeScale } from '../tokens';
import { Touchable } from '../touchable';
import type { ChartFrame, ChartOption } from './types';

export interface ChartRow {
  key: string;
  title: string;
  /** At the end of the title's line. */
  value?: ReactNode;
  onPress?: () => void;
}

interface Props {
  label: string;
  rows: readonly ChartRow[];
  /** The room under each row's words, for its marks. */
  markHeight: number;
  /** The room above the first row, for an axis. */
  axisHeight?: number;
  /** Memoise it: each new one redraws the chart. */
  optionFor: (frame: ChartFrame) => ChartOption;
}

const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: boxedTextScale };

/**
 * A chart with one mark to a row. echarts draws only the marks: the words over them are ordinary
 * buttons, so a keyboard and a screen reader reach every figure, and so does a chart that fails to load.
 */
export function RowChart({ label, rows, markHeight, axisHeight = 0, optionFor }: Props): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  // A query rather than `lazy`, so that a download that fails is tried again and breaks nothing.
  const { data: library } = useQuery({
    queryKey: ['chart-library'],
    queryFn: () => import('./drawing'),
    staleTime: 'static',
  });

  const rowHeight =
    space.sm + Math.ceil(typeScale.body.line * Math.min(fontScale, boxedTextScale)) + markHeight;
  const option = useMemo(
    () => optionFor({ width, rowHeight, colors }),
    [optionFor, width, rowHeight, colors],
  );

  return (
    <View
      role="group"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))}
      style={{ paddingTop: axisHeight }}
    >
      <View aria-hidden style={styles.marks}>
        {library && width > 0 && (
          <library.Drawing
            option={option}
            width={width}
            height={axisHeight + rows.length * rowHeight}
          />
        )}
      </View>
      {rows.map(({ key, title, value, onPress }) => {
        const style = [styles.row, { height: rowHeight }];
        const words = (
          <Row>
            <Text variant="strong" {...oneLine} style={styles.title}>
              {title}
            </Text>
            <TextOrNode tabular {...oneLine}>
              {value}
            </TextOrNode>
            {onPress && <Icon name="chevron-right" color="muted" />}
          </Row>
        );
        return onPress ? (
          <Touchable key={key} onPress={onPress} style={style}>
            {words}
          </Touchable>
        ) : (
          <View key={key} style={style}>
            {words}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  row: {
    paddingTop: space.sm,
    paddingHorizontal: rowBleed,
    marginHorizontal: -rowBleed,
    borderRadius: radius,
  },
  title: { flex: 1 },
});

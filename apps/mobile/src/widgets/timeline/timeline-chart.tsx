import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Line, Rect } from 'react-native-svg';
import { useMe } from '../../runtime';
import { Row, RowChart, space, Text, useTheme, type ChartFrame } from '../../ui';
import {
  hatchLines,
  MARK_HEIGHT,
  markOf,
  MARKS,
  type Lane,
  type Mark,
  type Segment,
} from './marks';
import { AXIS_HEIGHT, timelineOption } from './timeline-option';

/** Lanes of rooms in sequence, on one axis of time. Memoise `lanes`. */
export function TimelineChart({ label, lanes }: { label: string; lanes: Lane[] }): ReactNode {
  const { zone } = useMe().organisation;
  return (
    <RowChart
      label={label}
      rows={lanes}
      axisHeight={AXIS_HEIGHT}
      markHeight={space.xs + MARK_HEIGHT + space.sm}
      optionFor={useCallback(
        (frame: ChartFrame) => timelineOption(lanes, zone, frame),
        [lanes, zone],
      )}
    />
  );
}

const SWATCH = 16;

function Swatch({ mark }: { mark: Mark }): ReactNode {
  const { colors } = useTheme();
  const { fill, edge = fill } = MARKS[mark];
  const height = Math.min(SWATCH, MARKS[mark].height);
  return (
    <Svg aria-hidden width={SWATCH} height={height}>
      <Rect
        width={SWATCH}
        height={height}
        fill={colors[fill]}
        stroke={colors[edge]}
        strokeWidth={2}
      />
      {mark === 'estimate' &&
        hatchLines(SWATCH, height).map((line, index) => (
          <Line key={index} {...line} stroke={colors[edge]} />
        ))}
    </Svg>
  );
}

/** Names the marks that these segments use. */
export function TimelineLegend({ segments }: { segments: readonly Segment[] }): ReactNode {
  const { t } = useTranslation();
  const used = new Set(segments.map(markOf));
  return (
    <Row wrap style={{ columnGap: space.lg }}>
      {(Object.keys(MARKS) as Mark[])
        .filter((mark) => used.has(mark))
        .map((mark) => (
          <Row key={mark}>
            <Swatch mark={mark} />
            <Text variant="caption" color="muted">
              {t(`reports.activity.${mark}`)}
            </Text>
          </Row>
        ))}
    </Row>
  );
}

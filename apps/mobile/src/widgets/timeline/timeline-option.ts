import { HOUR, localTime, wallClock, type Zone } from '@ronde/rules';
import type { CustomSeriesRenderItemReturn } from 'echarts';
import { fonts, space, typeScale, type ChartFrame, type ChartOption } from '../../ui';
import { hatchLines, MARK_HEIGHT, markOf, MARKS, type Lane, type Segment } from './marks';

export const AXIS_HEIGHT = 28;

// In pixels.
const WIDTH_PER_HOUR_LABEL = 64;
const WIDTH_PER_LETTER = 8;

function drawSegment(
  segment: Segment,
  { left, right, middle }: { left: number; right: number; middle: number },
  colors: ChartFrame['colors'],
): CustomSeriesRenderItemReturn {
  const mark = markOf(segment);
  const { fill, edge, height } = MARKS[mark];
  // A pixel is left clear, to part one room from the next.
  const width = Math.max(1, right - left - 1);
  const stroke = edge && colors[edge];
  const number = mark === 'in_room' ? (segment.room?.roomNumber ?? '') : '';
  const hatching = mark === 'estimate' ? hatchLines(width, height) : [];
  return {
    type: 'group',
    x: left,
    y: middle - height / 2,
    children: [
      { type: 'rect', shape: { x: 0, y: 0, width, height }, style: { fill: colors[fill], stroke } },
      ...hatching.map((shape) => ({ type: 'line' as const, shape, style: { stroke } })),
      {
        type: 'text',
        style: {
          text: number.length * WIDTH_PER_LETTER < width ? number : '',
          x: width / 2,
          y: height / 2 + 1,
          align: 'center',
          verticalAlign: 'middle',
          fill: colors.onAccent,
          fontFamily: fonts.semibold,
          fontSize: typeScale.caption.size - 1,
        },
      },
    ],
  };
}

/** The axis is elapsed time with the clock's labels, so neither midnight nor a clock change breaks it. */
export function timelineOption(
  lanes: readonly Lane[],
  zone: Zone,
  { width, rowHeight, colors }: ChartFrame,
): ChartOption {
  const spans = lanes.flatMap(({ segments }, lane) =>
    segments.map((segment) => ({
      segment,
      lane,
      startAt: Date.parse(segment.startAt),
      endAt: Date.parse(segment.endAt),
    })),
  );
  if (spans.length === 0) return {};

  const first = spans.reduce((least, { startAt }) => Math.min(least, startAt), Infinity);
  const last = spans.reduce((most, { endAt }) => Math.max(most, endAt), first);
  const origin = first - (wallClock(zone, first).getTime() % HOUR);
  const hoursTo = (at: number): number => (at - origin) / HOUR;
  const interval = Math.ceil(hoursTo(last) / Math.max(2, Math.floor(width / WIDTH_PER_HOUR_LABEL)));

  return {
    grid: { left: 0, right: 1, top: AXIS_HEIGHT, bottom: 0, outerBoundsMode: 'none' },
    xAxis: {
      type: 'value',
      position: 'top',
      min: 0,
      max: Math.ceil(hoursTo(last) / interval) * interval,
      interval,
      axisLine: { show: true, onZero: false, lineStyle: { color: colors.outline } },
      axisTick: { show: true, lineStyle: { color: colors.outline } },
      splitLine: { lineStyle: { color: colors.band } },
      axisLabel: {
        formatter: (hours: number) => localTime(zone, origin + hours * HOUR),
        alignMinLabel: 'left',
        alignMaxLabel: 'right',
        color: colors.muted,
        fontFamily: fonts.regular,
        fontSize: typeScale.caption.size,
      },
    },
    yAxis: { type: 'value', show: false },
    series: {
      type: 'custom',
      silent: true,
      progressive: 0,
      data: spans.map(({ startAt }) => [hoursTo(startAt), 0]),
      renderItem({ dataIndex }, api) {
        const span = spans[dataIndex];
        if (!span) return null;
        const [left = 0] = api.coord([hoursTo(span.startAt), 0]);
        const [right = 0] = api.coord([hoursTo(span.endAt), 0]);
        const middle = AXIS_HEIGHT + (span.lane + 1) * rowHeight - space.sm - MARK_HEIGHT / 2;
        return drawSegment(span.segment, { left, right, middle }, colors);
      },
    },
  };
}

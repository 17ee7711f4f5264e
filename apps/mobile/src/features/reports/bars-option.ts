import { space, type ChartFrame, type ChartOption } from '../../ui';

export const BAR_HEIGHT = 12;

/** One bar under each row's words. The longest spans the chart. */
export function barsOption(values: number[], { rowHeight, colors }: ChartFrame): ChartOption {
  // A bar is centred in its band, so the bands are pushed down until it rests on the row's floor.
  const top = rowHeight / 2 - space.sm - BAR_HEIGHT / 2;
  return {
    grid: { left: 0, right: 0, top, height: values.length * rowHeight, outerBoundsMode: 'none' },
    xAxis: { type: 'value', show: false, min: 0, max: 'dataMax' },
    yAxis: { type: 'category', show: false, inverse: true },
    series: {
      type: 'bar',
      silent: true,
      data: values,
      barWidth: BAR_HEIGHT,
      itemStyle: { color: colors.accent },
      showBackground: true,
      backgroundStyle: { color: colors.band },
    },
  };
}

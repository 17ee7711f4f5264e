import { init, use as register } from 'echarts/core';
// Each registers itself. Metro shakes no trees, so `echarts/charts` would bring every kind of chart.
import 'echarts/lib/chart/bar';
import 'echarts/lib/chart/custom';
import 'echarts/lib/component/grid';
import { useEffect, useRef, type RefObject } from 'react';
import type { DrawingProps } from './types';

type Renderer = Exclude<Parameters<typeof register>[0], unknown[]>;

/** Draws the option in the element that is given the ref. */
export function useEcharts(
  renderer: Renderer,
  { option, width, height }: DrawingProps,
): RefObject<HTMLDivElement | null> {
  const host = useRef<HTMLDivElement>(null);
  useEffect(() => {
    register(renderer);
    const chart = init(host.current, null, { renderer: 'svg', width, height });
    chart.setOption({ animation: false, ...option });
    return () => chart.dispose();
  }, [renderer, option, width, height]);
  return host;
}

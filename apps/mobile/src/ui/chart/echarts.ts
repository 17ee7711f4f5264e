import { BarChart, CustomChart } from 'echarts/charts';
import { GridComponent } from 'echarts/components';
import { init, use as register } from 'echarts/core';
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
    register([renderer, BarChart, CustomChart, GridComponent]);
    const chart = init(host.current, null, { renderer: 'svg', width, height });
    chart.setOption({ animation: false, ...option });
    return () => chart.dispose();
  }, [renderer, option, width, height]);
  return host;
}

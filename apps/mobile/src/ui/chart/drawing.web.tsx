import { SVGRenderer } from 'echarts/renderers';
import type { ReactNode } from 'react';
import { useEcharts } from './echarts';
import type { DrawingProps } from './types';

export function Drawing(props: DrawingProps): ReactNode {
  return <div ref={useEcharts(SVGRenderer, props)} />;
}

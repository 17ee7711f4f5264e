import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import type { ReactNode } from 'react';
import { useEcharts } from './echarts';
import type { DrawingProps } from './types';

export function Drawing(props: DrawingProps): ReactNode {
  // Its own gestures would capture every touch, and stop the page from scrolling.
  return <SvgChart ref={useEcharts(SVGRenderer, props)} handleGesture={false} />;
}

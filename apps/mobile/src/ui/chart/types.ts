import type { BarSeriesOption, CustomSeriesOption } from 'echarts/charts';
import type { GridComponentOption } from 'echarts/components';
import type { ComposeOption } from 'echarts/core';
import type { Colors } from '../tokens';

export type ChartOption = ComposeOption<BarSeriesOption | CustomSeriesOption | GridComponentOption>;

/** What an option needs to line its marks up with the rows. */
export interface ChartFrame {
  width: number;
  rowHeight: number;
  colors: Colors;
}

export interface DrawingProps {
  option: ChartOption;
  width: number;
  height: number;
}

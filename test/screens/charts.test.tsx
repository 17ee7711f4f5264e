import { expect, test } from '@jest/globals';
import { barsOption } from '@ronde/mobile/src/features/reports/bars-option';
import { Drawing } from '@ronde/mobile/src/ui/chart/drawing';
import { palettes } from '@ronde/mobile/src/ui/tokens';
import { timelineOption } from '@ronde/mobile/src/widgets/timeline/timeline-option';
import { render, screen } from '@testing-library/react-native';
import { Path, Text } from 'react-native-svg';

const colors = palettes.light;
const frame = { width: 640, rowHeight: 60, colors };

/** What the phone's renderer makes of an option. */
function draw(option) {
  render(<Drawing option={option} width={frame.width} height={120} />);
  const propsOf = (type) => screen.UNSAFE_queryAllByType(type).map(({ props }) => props);
  return { paths: propsOf(Path), words: propsOf(Text).map(({ children }) => children) };
}

test('on a phone, bars are as long as their minutes', () => {
  const bars = draw(barsOption([120, 30], frame)).paths.filter(
    ({ fill }) => fill === colors.accent,
  );
  expect(bars.map(({ d }) => Number(/l([\d.]+)/.exec(d)[1]))).toEqual([640, 160]);
});

test('on a phone, the timeline runs through midnight and a clock change, and hatches an estimate', () => {
  const zone = [
    [0, -240],
    [Date.parse('2026-11-01T06:00:00Z'), -300],
  ];
  const night = (flags) => {
    const [startAt, endAt] = ['2026-10-31T22:00-04:00', '2026-11-01T03:00-05:00'];
    const segments = [{ activity: 'in_room', room: { roomNumber: '304' }, startAt, endAt, flags }];
    return draw(timelineOption([{ segments }], zone, frame));
  };
  const strokes = ({ paths }) => paths.filter(({ stroke }) => stroke === colors.accent).length;

  const measured = night([]);
  expect(measured.words.join(' ')).toBe('22:00 23:00 00:00 01:00 01:00 02:00 03:00 304');
  expect(strokes(measured)).toBe(0);
  expect(strokes(night(['estimated']))).toBeGreaterThan(100);
});

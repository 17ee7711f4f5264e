import { groupBy } from '@ronde/rules';
import { isolated } from '../../../files/pdf-line';
import { nightByNight, type Proof, type ProofStop } from '../proof';
import type { Wording } from '../text';
import { drawHeading } from './parts';
import { PAGE, TEXT_WIDTH, type Pen } from './pen';

const LEFT_OF = { night: PAGE.left + 5, reason: 156, floor: 264, rooms: 340 };
const ROOMS_WIDTH = PAGE.right - LEFT_OF.rooms;
const LINE_HEIGHT = 12;
const HEAD_HEIGHT = 18;

function drawHead(pen: Pen, words: Wording): void {
  pen.box({ x: PAGE.left, y: pen.y, width: TEXT_WIDTH, height: HEAD_HEIGHT }, 'band');
  for (const column of ['night', 'reason', 'floor', 'rooms'] as const) {
    pen.text(words[column], LEFT_OF[column], pen.y + 12, { size: 8, heavy: true, colour: 'muted' });
  }
  pen.y += HEAD_HEIGHT;
}

/** A room alone is given its name. Several run on as numbers, so a lost night is not a page a floor. */
function roomLines(pen: Pen, stops: [ProofStop, ...ProofStop[]]): string[] {
  const [{ room }] = stops;
  if (stops.length === 1 && room.name) return [`${room.roomNumber} – ${isolated(room.name)}`];
  const numbers = stops.map((stop) => stop.room.roomNumber + (stop === stops.at(-1) ? '' : ','));
  return pen.wrap(numbers, { width: ROOMS_WIDTH });
}

export function drawMisses(pen: Pen, { stops }: Proof, words: Wording): void {
  const misses = nightByNight(stops.filter((stop) => stop.grade === 'missed'));
  drawHeading(pen, words.misses, misses.length > 0 ? words.number(misses.length) : '');
  pen.y += 1;
  if (misses.length === 0) {
    return pen.text(words.noMisses, PAGE.left, pen.y + 18, { size: 10, colour: 'good' });
  }

  drawHead(pen, words);
  const rows = groupBy(misses, ({ date, reason, room }) => `${date} ${reason} ${room.floor}`);
  for (const row of rows.values()) {
    const [{ date, reason, room }] = row;
    roomLines(pen, row).forEach((line, index) => {
      const turned = pen.needs(HEAD_HEIGHT);
      if (turned) drawHead(pen, words);
      pen.y += LINE_HEIGHT;
      if (index === 0 || turned) {
        pen.text(words.day(date), LEFT_OF.night, pen.y);
        pen.text(words.missReason[reason], LEFT_OF.reason, pen.y, { colour: 'wait' });
        pen.text(words.floorName(room.floor), LEFT_OF.floor, pen.y, { colour: 'muted', width: 70 });
      }
      pen.text(line, LEFT_OF.rooms, pen.y, { width: ROOMS_WIDTH });
    });
    pen.y += 6;
    pen.rule();
  }
}

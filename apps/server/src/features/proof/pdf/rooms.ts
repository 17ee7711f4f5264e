import { datesBetween, groupBy } from '@ronde/rules';
import { GRADES, tallyOf, type Proof, type ProofStop, type Tally } from '../proof';
import type { Wording } from '../text';
import { dayOfMonth, drawGrade, drawHeading, NIGHTS_IN_DETAIL } from './parts';
import { PAGE, TEXT_WIDTH, type Pen } from './pen';

const ROW_HEIGHT = 18;
const PLATE = { width: 46, height: 13 };
const NAME_LEFT = PAGE.left + PLATE.width + 7;
const STRIP = { right: 482, widest: 260, widestCell: 14 };
const MARK = 7;

type Stops = [ProofStop, ...ProofStop[]];

interface Sheet {
  pen: Pen;
  words: Wording;
  /** The nights that get a mark each, or null when a bar stands in for too many. */
  dates: string[] | null;
  stripLeft: number;
  cell: number;
}

function drawTally({ pen, words }: Sheet, tally: Tally): void {
  const baseline = pen.y + 12;
  const figure = { size: 8, align: 'right' } as const;
  pen.text(words.fraction(tally), PAGE.right - 32, baseline, {
    ...figure,
    colour: 'muted',
    width: 42,
  });
  pen.text(words.percent(tally.percent), PAGE.right - 3, baseline, { ...figure, heavy: true });
}

function drawFloorHead(sheet: Sheet, floor: string, tally: Tally): void {
  const { pen, words, dates, stripLeft, cell } = sheet;
  pen.box({ x: PAGE.left, y: pen.y, width: TEXT_WIDTH, height: ROW_HEIGHT }, 'band');
  pen.text(words.floorName(floor), PAGE.left + 5, pen.y + 12.5, {
    size: 10,
    heavy: true,
    width: 160,
  });
  dates?.forEach((date, index) => {
    const middle = stripLeft + index * cell + MARK / 2;
    pen.text(dayOfMonth(date), middle, pen.y + 11.5, {
      size: 5.5,
      colour: 'muted',
      align: 'center',
    });
  });
  drawTally(sheet, tally);
  pen.y += ROW_HEIGHT;
}

function drawRoom(sheet: Sheet, stops: Stops): void {
  const { pen, dates, stripLeft, cell } = sheet;
  const [{ room }] = stops;
  const tally = tallyOf(stops);
  const markTop = pen.y + (ROW_HEIGHT - MARK) / 2;

  pen.box({ x: PAGE.left, y: pen.y + (ROW_HEIGHT - PLATE.height) / 2, ...PLATE }, 'sign', 2);
  pen.text(room.roomNumber, PAGE.left + PLATE.width / 2, pen.y + 12, {
    size: 8.5,
    heavy: true,
    colour: 'ground',
    align: 'center',
    width: PLATE.width - 4,
  });
  pen.text(room.name ?? '', NAME_LEFT, pen.y + 12, { size: 8.5, width: stripLeft - NAME_LEFT - 6 });

  if (dates) {
    for (const [date, ofNight] of groupBy(stops, (stop) => stop.date)) {
      const weakest = GRADES.findLast((grade) => ofNight.some((stop) => stop.grade === grade));
      if (weakest) drawGrade(pen, weakest, stripLeft + dates.indexOf(date) * cell, markTop, MARK);
    }
  } else {
    const bar = { x: stripLeft, y: markTop, width: STRIP.widest, height: MARK };
    pen.box(bar, 'waitSoft');
    pen.box({ ...bar, width: (bar.width * tally.scanned) / tally.planned }, 'accent');
  }
  drawTally(sheet, tally);
  pen.y += ROW_HEIGHT;
  pen.rule();
}

function drawKey({ pen, words }: Sheet): void {
  const lettering = { size: 8, colour: 'muted' } as const;
  let x = PAGE.left;
  pen.y += 16;
  for (const grade of GRADES) {
    drawGrade(pen, grade, x, pen.y - 6.5, MARK);
    pen.text(words.grade[grade], x + 11, pen.y, lettering);
    x += pen.widthOf(words.grade[grade], lettering) + 26;
  }
  pen.y += 13;
  pen.text(words.weakest, PAGE.left, pen.y, lettering);
}

export function drawRooms(pen: Pen, { from, to, stops }: Proof, words: Wording): void {
  const dates = datesBetween(from, to);
  const cell = Math.min(STRIP.widest / dates.length, STRIP.widestCell);
  const sheet = {
    pen,
    words,
    dates: dates.length <= NIGHTS_IN_DETAIL ? dates : null,
    stripLeft: STRIP.right - cell * dates.length,
    cell,
  };
  drawHeading(pen, words.roomsByFloor);
  if (sheet.dates) drawKey(sheet);

  for (const [floor, ofFloor] of groupBy(stops, ({ room }) => room.floor)) {
    const tally = tallyOf(ofFloor);
    pen.y += 10;
    pen.needs(3 * ROW_HEIGHT);
    drawFloorHead(sheet, floor, tally);
    for (const ofRoom of groupBy(ofFloor, ({ room }) => room).values()) {
      if (pen.needs(ROW_HEIGHT)) drawFloorHead(sheet, floor, tally);
      drawRoom(sheet, ofRoom);
    }
  }
}

import { groupBy, localDateTime } from '@ronde/rules';
import type { Cell, Table } from '../../files/table';
import { GRADES, nightByNight, tallyOf, type Proof, type ProofStop } from './proof';
import type { Wording } from './text';

function table(name: string, titles: string[], rows: Cell[][]): Table {
  return { name, columns: titles.map((title) => ({ title })), rows };
}

function tallyCells(stops: readonly ProofStop[]): Cell[] {
  const tally = tallyOf(stops);
  return [tally.planned, tally.scanned, tally.percent, ...GRADES.map((grade) => tally[grade])];
}

function roomCells({ room }: ProofStop): Cell[] {
  return [room.floor, room.roomNumber, room.name];
}

export function proofTables(proof: Proof, words: Wording): [Table, ...Table[]] {
  const { stops, zone } = proof;
  const inOrder = nightByNight(stops);
  const roomTitles = [words.floor, words.room, words.name];
  const tallyTitles = [
    ...[words.planned, words.scanned, words.compliancePercent],
    ...GRADES.map((grade) => words.grade[grade]),
  ];
  const totals = tallyCells(stops);

  return [
    table(
      words.summary,
      [words.title, proof.building.name],
      [
        [words.address, proof.building.address],
        [words.company, proof.company],
        [words.from, proof.from],
        [words.to, proof.to],
        ...tallyTitles.map((title, index) => [title, totals[index] ?? null]),
        [words.issued, localDateTime(zone, proof.madeAt)],
        [words.timezone, proof.timezone],
        [words.howToRead, words.reading],
      ],
    ),
    table(
      words.nights,
      [words.night, ...tallyTitles],
      [...groupBy(inOrder, ({ date }) => date)].map(([date, own]) => [date, ...tallyCells(own)]),
    ),
    table(
      words.rooms,
      [...roomTitles, ...tallyTitles],
      [...groupBy(stops, ({ room }) => room).values()].map((own) => [
        ...roomCells(own[0]),
        ...tallyCells(own),
      ]),
    ),
    table(
      words.misses,
      [words.night, ...roomTitles, words.reason],
      inOrder.flatMap((stop) =>
        stop.reason ? [[stop.date, ...roomCells(stop), words.missReason[stop.reason]]] : [],
      ),
    ),
    table(
      words.stops,
      [words.night, ...roomTitles, words.evidence, words.scannedAt],
      inOrder.map((stop) => [
        stop.date,
        ...roomCells(stop),
        words.grade[stop.grade],
        stop.scannedAt === null ? null : localDateTime(zone, stop.scannedAt),
      ]),
    ),
  ];
}

// A cell has one line for each of a room's stickers, in the order of their UIDs: "Wall: By the sink".
import type { StickerInput } from '@ronde/contract';
import type { ExportText } from './text';
import { mountOf } from './values';

export type StickerPlace = Pick<StickerInput, 'mountedOn' | 'label'>;

const onOneLine = (label: string): string => label.replace(/\s+/g, ' ');

export function spellPlaces(places: StickerPlace[], text: ExportText): string {
  return places
    .map(({ mountedOn, label }) => text.mount[mountedOn] + (label && `: ${onOneLine(label)}`))
    .join('\n');
}

/** A line that opens with no known mount is a label alone. */
export function placesOf(cell: string): StickerPlace[] {
  return cell.split(/[\r\n]+/).map((line) => {
    const [opening = '', ...rest] = line.split(':');
    const mountedOn = mountOf(opening);
    return mountedOn ? { mountedOn, label: rest.join(':') } : { mountedOn: 'other', label: line };
  });
}

export function isSamePlace(a: StickerPlace, b: StickerPlace): boolean {
  return a.mountedOn === b.mountedOn && onOneLine(a.label) === onOneLine(b.label);
}

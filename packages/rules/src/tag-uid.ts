/** The one spelling of a tag's UID, whichever phone read it or person typed it; null if it is none. */
export function normaliseTagUid(text: string): string | null {
  const hex = text.replace(/[\s:.-]/g, '').toUpperCase();
  if (!/^([0-9A-F]{2}){4,10}$/.test(hex)) return null;
  // Android gives ISO 15693 UIDs last byte first, and iPhones first byte first.
  const isReversed = hex.length === 16 && hex.endsWith('E0') && !hex.startsWith('E0');
  return isReversed ? (hex.match(/../g) ?? []).reverse().join('') : hex;
}

/** Bank cards and phones make up such a UID at every tap, so it can't stand for a room. */
export function isRandomTagUid(uid: string): boolean {
  return uid.length === 8 && uid.startsWith('08');
}

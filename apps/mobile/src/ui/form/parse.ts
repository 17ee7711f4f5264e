/** Takes a decimal comma or point. Blank is null, and anything else that isn't a number is NaN. */
export function parseNumber(text: string): number | null {
  const compact = text.replace(/\s/g, '').replace(',', '.');
  if (compact === '') return null;
  return /^-?[\d.]+$/.test(compact) ? Number(compact) : NaN;
}

const TIME = /^(\d{1,2})[:h.]?(\d{2})?(?:([ap])\.?m?\.?)?$/;

/**
 * Reads "2200", "22h", "6.30" or "10 pm" as `HH:MM`. Blank is null, and text that is no time comes
 * back as it is, for the schema to refuse.
 */
export function parseTime(text: string): string | null {
  const compact = text.replace(/\s/g, '').toLowerCase();
  if (compact === '') return null;
  const [, digits, minutes = '00', half] = TIME.exec(compact) ?? [];
  const typedHour = Number(digits);
  if (!digits || typedHour > (half ? 12 : 24) || Number(minutes) > 59) return text;
  const hour = half ? (typedHour % 12) + (half === 'p' ? 12 : 0) : typedHour % 24;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

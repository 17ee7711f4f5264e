// A CSV cell has no type, so a spreadsheet runs any that starts like a formula. A leading apostrophe
// stops that. Text that already has one gets another, so that reading back is exact.
// A floor such as -1 is only a number, and is left alone.
const LIKE_A_FORMULA = /^'*(?:[=+@\t\r\n＝＋－＠]|-(?!\d+$))/;

export function guardText(text: string): string {
  return LIKE_A_FORMULA.test(text) ? `'${text}` : text;
}

export function unguardText(text: string): string {
  return text.startsWith("'") && LIKE_A_FORMULA.test(text) ? text.slice(1) : text;
}

/** Normalizes `text` for comparisons that ignore case and accents. */
export function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .trim();
}

/** Keeps the groups of a phone number in order within a right-to-left layout. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

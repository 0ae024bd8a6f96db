/** Rules for the free text that the user types. */

/** NFC, trimmed, with each run of whitespace or control characters replaced by one space. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

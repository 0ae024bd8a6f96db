/** Rules for the free text that the user types. */

/**
 * NFC, trimmed, with each run of whitespace, control characters or unpaired surrogates replaced by
 * one space. UTF-8 cannot encode such a surrogate, so its text would be read back longer.
 */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Reads the words and numbers of a cell, however they are typed. */

/** No header, date or number is longer. It bounds the cost of the patterns that read a cell. */
export const MAX_VALUE_LENGTH = 80;

const COUNT_PATTERN = /^(\d+(?:\.\d+)?(?:e[+-]?\d+)?) ?(?:cig(?:arette)?s?\.?|clopes?)?$/;

/** Lower case, without accents and with full-width characters as ASCII. */
export function foldText(text: string): string {
  return text
    .slice(0, MAX_VALUE_LENGTH)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/** Like `foldText`, with each run of punctuation replaced by one space. */
export function foldWords(text: string): string {
  return foldText(text)
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
}

/** Accepts `12`, `12.0`, `12,0` and `12 cigarettes`. Null for a fraction or a negative number. */
export function parseCount(text: string): number | null {
  const count = Number(COUNT_PATTERN.exec(foldText(text).replace(',', '.'))?.[1]);
  return Number.isSafeInteger(count) ? count : null;
}

/** Calls `compute` once per distinct text. A column repeats few values over many rows. */
export function memoizeByText<Result>(compute: (text: string) => Result): (text: string) => Result {
  const cache = new Map<string, Result>();
  return (text) => {
    if (!cache.has(text)) {
      cache.set(text, compute(text));
    }
    return cache.get(text) as Result;
  };
}

import { isEraseConfirmed } from '../../src/domain/eraseConfirmation';

test.each([
  ['ERASE', 'ERASE', true],
  [' erase ', 'ERASE', true],
  ['Effacer', 'EFFACER', true],
  ['ERASE', 'EFFACER', false],
  ['ERASE ALL', 'ERASE', false],
  ['', 'ERASE', false],
])('"%s" confirms %s: %s', (typedText, expectedWord, isConfirmed) => {
  expect(isEraseConfirmed(typedText, expectedWord)).toBe(isConfirmed);
});

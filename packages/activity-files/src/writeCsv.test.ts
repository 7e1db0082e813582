import { expect, it } from 'vitest';
import { writeCsv } from './writeCsv';

it.each([
  ['=1+1', `"'=1+1"`],
  ['@SUM(A1)\nsecond line', `"'@SUM(A1)\nsecond line"`],
  ['walk, then "trot"', '"walk, then ""trot"""'],
  [-2.5, '-2.5'],
])('writes %j as %j', (value, cell) => {
  expect(writeCsv([value], { note: (row) => row })).toBe(`\ufeffnote\r\n${cell}\r\n`);
});

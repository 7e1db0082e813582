import { expect, it } from 'vitest';
import { createHorseId, getCoatIndex } from './coatIndex';

const SEVEN_ID_PREFIXES = ['00', '01', '02', '03', '04', '05', '06'];

it('creates an id with the one unused coat', () => {
  expect(getCoatIndex(createHorseId(SEVEN_ID_PREFIXES))).toBe(7);
});

it('creates an id when every coat is used', () => {
  expect(createHorseId([...SEVEN_ID_PREFIXES, '07'])).toHaveLength(36);
});

import { expect, it } from 'vitest';
import { readMotionCsv } from './readMotionCsv';

const HEADER = 'time_sec,acceleration_x_g,acceleration_y_g,acceleration_z_g,rotation_z_rad_per_sec,gait';
const CSV = `${HEADER}\n10,0.1,0.2,-1,0.5,trot\n10.5,0,0,-1.1,,\n`;

it('reads samples with offsets from the first row', () => {
  expect(readMotionCsv(CSV)).toMatchObject([
    { offsetSec: 0, accelerationXG: 0.1, accelerationYG: 0.2, rotationZRadPerSec: 0.5, gait: 'trot' },
    { offsetSec: 0.5, accelerationZG: -1.1, rotationZRadPerSec: null, gait: null },
  ]);
});

it.each([
  ['a byte order mark', `\ufeff${CSV}`],
  ['CRLF', CSV.replaceAll('\n', '\r\n')],
  ['mixed line endings', CSV.replace('\n', '\r\n')],
  ['semicolons', CSV.replaceAll(',', ';')],
  ['decimal commas', CSV.replaceAll(',', ';').replaceAll('.', ',')],
  ['empty rows', `${CSV},,,,,\n\n`],
])('reads a file with %s like the clean one', (_, text) => {
  expect(readMotionCsv(text)).toEqual(readMotionCsv(CSV));
});

it.each([
  ['a,b\n1,2', 'lacks the columns time_sec'],
  [HEADER, 'no samples'],
  [`${HEADER}\n0,0,0`, 'Sample 1: acceleration_z_g is ""'],
  [`${HEADER}\n5,0,0,1\n0,0,0,1`, 'Sample 2: time_sec decreases'],
])('names the cause for %j', (text, message) => {
  expect(() => readMotionCsv(text)).toThrow(message);
});

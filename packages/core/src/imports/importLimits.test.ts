import { expect, it } from 'vitest';
import { getMaxUploadBytes } from './importLimits';

it.each([
  ['ride.GPX', 50],
  ['ride.fit.gz', 50],
  ['export.zip', 500],
  ['download', 500],
])('limits the upload of %s to %i MB', (fileName, megabytes) => {
  expect(getMaxUploadBytes(fileName)).toBe(megabytes * 1024 * 1024);
});

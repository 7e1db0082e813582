import { Readable } from 'node:stream';
import { expect, it } from 'vitest';
import { buildHealthExportXml } from '../test/activityFixtures';
import { readHealthRouteSports } from './readHealthRouteSports';

const EXPORT_XML = buildHealthExportXml({ 'first.gpx': 'Walking', 'second.gpx': 'EquestrianSports' });

it.each([
  ['one chunk', [Buffer.from(EXPORT_XML)]],
  ['chunks of one byte', EXPORT_XML.split('').map((character) => Buffer.from(character))],
])('reads the sport of each route from %s', async (_, chunks) => {
  const sports = await readHealthRouteSports(Readable.from(chunks), new Set(['first.gpx', 'second.gpx']));

  expect(Object.fromEntries(sports)).toEqual({ 'first.gpx': 'Walking', 'second.gpx': 'EquestrianSports' });
});

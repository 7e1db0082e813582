import { expect, it } from 'vitest';
import { parseEventSlug } from './eventLinks';

it.each([
  ['ridetracker://events/bluebell-2027', 'bluebell-2027'],
  ['https://rides.example/events/bluebell-2027', 'bluebell-2027'],
  ['https://rides.example/events/Bluebell-2027/?utm_source=chat', 'bluebell-2027'],
  ['https://rides.example/events/bluebell-2027/image.png', null],
  ['https://rides.example/live/bluebell-2027', null],
  ['ridetracker://events/', null],
])('parses the slug of %s as %s', (url, expectedSlug) => {
  expect(parseEventSlug(url)).toBe(expectedSlug);
});

import { expect, it } from 'vitest';
import { buildSessionFields } from '../../test/factories';
import { getSessionTitle } from './sessionLabels';

// buildSessionFields starts at 07:00 UTC.
it.each([
  { timeZone: 'Europe/London', title: 'Morning ride' },
  { timeZone: 'Asia/Tokyo', title: 'Afternoon ride' },
  { timeZone: 'Pacific/Auckland', title: 'Evening ride' },
  { timeZone: 'America/Los_Angeles', title: 'Night ride' },
])('titles a ride in $timeZone "$title"', ({ timeZone, title }) => {
  expect(getSessionTitle(buildSessionFields({ timeZone }))).toBe(title);
});

import { expect, it } from 'vitest';
import { Formatter } from '../formatting/Formatter';
import { describeTiming } from './challengeText';

const formatter = new Formatter('en-GB', 'metric');
const MAY = { startsOn: '2027-05-01', endsOn: '2027-05-31' };

it.each([
  ['2027-04-20', '1 May to 31 May'],
  ['2027-05-14', '17 days left'],
  ['2027-05-31', 'Last day'],
  ['2028-01-01', '1 May to 31 May 2027'],
])('on %s describes May’s timing as "%s"', (today, expectedText) => {
  expect(describeTiming(formatter, MAY, today)).toBe(expectedText);
});

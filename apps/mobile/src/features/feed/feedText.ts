import { describeSharedTarget } from '@ride/core/challenges/challengeAmounts';
import type { FeedItem, Milestone } from '@ride/core/feed/feedItem';
import type { Formatter } from '@ride/core/formatting/Formatter';
import { formatCount } from '@ride/core/formatting/text';
import { METERS_PER_KILOMETER } from '@ride/core/formatting/units';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@ride/core/time/durations';
import { toLocalDate } from '@ride/core/time/localDates';
import type { RiderContextValue } from '../../state/RiderContext';

/** Just now, 5 min ago, 2 hours ago, Yesterday, or the date. */
export function describeAge(
  instant: string,
  nowMs: number,
  { formatter, timeZone, today }: RiderContextValue,
): string {
  const ageMs = nowMs - Date.parse(instant);
  if (ageMs < MS_PER_MINUTE) return 'Just now';
  if (ageMs < MS_PER_HOUR) return `${Math.floor(ageMs / MS_PER_MINUTE)} min ago`;
  const localDate = toLocalDate(Date.parse(instant), timeZone);
  if (localDate === today) return `${formatCount(Math.floor(ageMs / MS_PER_HOUR), 'hour')} ago`;
  return formatter.formatRelativeDate(localDate, today);
}

function describeMilestone(formatter: Formatter, milestone: Milestone, horseName: string | null): string {
  switch (milestone.kind) {
    case 'horse_level':
      return `${horseName ?? 'Their horse'} reached level ${milestone.level}`;
    case 'distance_total': {
      const distanceKm = milestone.distanceM / METERS_PER_KILOMETER;
      return `Passed ${describeSharedTarget(formatter, { metric: 'distance_km' }, distanceKm)} in the saddle`;
    }
    case 'personal_best':
      return milestone.bests.length === 1
        ? 'A new personal best'
        : `${milestone.bests.length} personal bests`;
  }
}

export function describeAchievement(formatter: Formatter, item: Exclude<FeedItem, { type: 'ride' }>): string {
  if (item.type === 'milestone') return describeMilestone(formatter, item.milestone, item.horseName);
  return item.challenge.kind === 'head_to_head' ? 'Won a head-to-head' : `Completed ${item.challenge.title}`;
}

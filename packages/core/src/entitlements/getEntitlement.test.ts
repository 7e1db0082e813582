import { describe, expect, it } from 'vitest';
import { countTrialDaysLeft, describeTrialEnd, hasTrialJustEnded, isTrialEndingSoon } from './describeTrial';
import { getEntitlement, getHistoryStartDate, isFreeTierConfirmed } from './getEntitlement';

const TRIAL_ACCOUNT = {
  trialEndsAt: '2027-05-15T09:00:00.000Z',
  premiumUntil: null,
  checkedAt: '2027-05-01T09:00:00.000Z',
};
const SUBSCRIBED_ACCOUNT = {
  trialEndsAt: '2027-01-15T09:00:00.000Z',
  premiumUntil: '2027-06-01T09:00:00.000Z',
  checkedAt: '2027-05-01T09:00:00.000Z',
};

describe('getEntitlement', () => {
  it.each([
    ['2027-05-15T08:59:59.999Z', 'trial'],
    ['2027-05-15T09:00:00.000Z', 'free'],
  ])('at %s gives an unconfirmed trial the tier %s', (instant, expectedTier) => {
    expect(getEntitlement(TRIAL_ACCOUNT, Date.parse(instant)).tier).toBe(expectedTier);
  });

  it.each([
    ['2027-05-08T09:00:00.000Z', 'premium'],
    ['2027-05-08T09:00:00.001Z', 'free'],
  ])('at %s gives a subscription confirmed on 1 May the tier %s', (instant, expectedTier) => {
    expect(getEntitlement(SUBSCRIBED_ACCOUNT, Date.parse(instant)).tier).toBe(expectedTier);
  });

  it('ends a subscription at premiumUntil', () => {
    const account = { ...SUBSCRIBED_ACCOUNT, checkedAt: '2027-05-31T09:00:00.000Z' };

    expect(getEntitlement(account, Date.parse('2027-06-01T09:00:00.000Z'))).toEqual({ tier: 'free' });
  });

  it('prefers a subscription to the trial', () => {
    const account = { ...TRIAL_ACCOUNT, premiumUntil: '2027-06-01T09:00:00.000Z' };

    expect(getEntitlement(account, Date.parse('2027-05-02'))).toEqual({
      tier: 'premium',
      endsAt: '2027-06-01T09:00:00.000Z',
    });
  });

  it('does not revive a trial when the device clock is set back', () => {
    const account = { ...TRIAL_ACCOUNT, checkedAt: '2027-05-20T09:00:00.000Z' };

    expect(getEntitlement(account, Date.parse('2027-05-02'))).toEqual({ tier: 'free' });
  });
});

describe('isFreeTierConfirmed', () => {
  it.each([
    ['2027-06-01T08:59:59.999Z', false],
    ['2027-06-01T09:00:00.000Z', true],
  ])('for a subscription until 1 June 09:00 that was checked at %s is %s', (checkedAt, isExpected) => {
    expect(isFreeTierConfirmed({ ...SUBSCRIBED_ACCOUNT, checkedAt })).toBe(isExpected);
  });
});

describe('getHistoryStartDate', () => {
  it('covers 30 days including today on the free tier', () => {
    expect(getHistoryStartDate({ tier: 'free' }, '2027-05-30')).toBe('2027-05-01');
  });

  it('has no start on the trial', () => {
    expect(
      getHistoryStartDate({ tier: 'trial', endsAt: TRIAL_ACCOUNT.trialEndsAt }, '2027-05-10'),
    ).toBeNull();
  });
});

describe('the trial warning', () => {
  it('counts days in the rider’s time zone', () => {
    const entitlement = { tier: 'trial', endsAt: '2027-05-15T22:00:00.000Z' } as const;

    expect(countTrialDaysLeft(entitlement, '2027-05-13', 'Australia/Sydney')).toBe(3);
  });

  it.each([
    [4, false],
    [3, true],
  ])('with %i days left is shown: %s', (dayCount, isExpected) => {
    expect(isTrialEndingSoon(dayCount)).toBe(isExpected);
  });

  it.each([
    [0, 'Your trial ends today'],
    [1, 'Your trial ends tomorrow'],
    [3, 'Your trial ends in 3 days'],
  ])('describes %i days left', (dayCount, expectedText) => {
    expect(describeTrialEnd(dayCount)).toBe(expectedText);
  });
});

describe('hasTrialJustEnded', () => {
  it.each([
    ['2027-05-17', true],
    ['2027-05-18', false],
  ])('on %s, for a trial that ended on 15 May, is %s', (today, isExpected) => {
    expect(hasTrialJustEnded(TRIAL_ACCOUNT, { tier: 'free' }, today, 'UTC')).toBe(isExpected);
  });

  it('is false for a former subscriber', () => {
    const account = { ...TRIAL_ACCOUNT, premiumUntil: '2027-05-16T09:00:00.000Z' };

    expect(hasTrialJustEnded(account, { tier: 'free' }, '2027-05-17', 'UTC')).toBe(false);
  });
});

import { describe, expect, it } from 'vitest';
import { buildTrainingWeeks } from './trainingWeeks';

describe('buildTrainingWeeks', () => {
  it('ends with the current week when nothing is planned', () => {
    const weeks = buildTrainingWeeks([], [], '2027-05-14');
    expect([weeks.length, weeks.at(-1)?.startDate]).toEqual([12, '2027-05-10']);
  });

  it('adds the coming weeks up to the last planned one', () => {
    const plannedLoads = [
      { date: '2027-05-15', load: 30 },
      { date: '2027-05-24', load: 50 },
      { date: '2027-05-30', load: 20 },
    ];
    const weeks = buildTrainingWeeks([], plannedLoads, '2027-05-14');
    expect(weeks.slice(11).map(({ plannedLoad }) => plannedLoad)).toEqual([30, 0, 70]);
  });
});

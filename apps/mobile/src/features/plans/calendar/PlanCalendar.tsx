import { getMonthGridRange, getWeekRange, isDateInRange } from '@ride/core/plans/planCalendar';
import { useState } from 'react';
import { useRider } from '../../../state/RiderContext';
import { Button, LinkButton } from '../../../ui/Button';
import { QueryView } from '../../../ui/QueryView';
import { Section } from '../../../ui/Section';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { useCalendarPlans } from '../planHooks';
import { describeWeek } from '../planLabels';
import { DayAgenda } from './DayAgenda';
import { MonthGrid } from './MonthGrid';
import { PeriodStepper, type CalendarPeriod } from './PeriodStepper';
import { WeekAgenda } from './WeekAgenda';
import { WeekSummary } from './WeekSummary';

const PERIOD_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'week', label: 'Week' },
] as const;

interface PlanCalendarProps {
  ownerId: string;
  initialPeriod: CalendarPeriod;
  selectedDate: string;
  onSelectDate: (date: string) => void;
}

/** One rider's calendar, as the children of a scroll view. */
export function PlanCalendar({ ownerId, initialPeriod, selectedDate, onSelectDate }: PlanCalendarProps) {
  const { formatter, today } = useRider();
  const [period, setPeriod] = useState(initialPeriod);
  // The month grid contains the selected week, so one query serves both periods.
  const query = useCalendarPlans(ownerId, getMonthGridRange(selectedDate));
  const week = getWeekRange(selectedDate);
  const selectToday = () => onSelectDate(today);

  return (
    <>
      <PeriodStepper period={period} date={selectedDate} onChange={onSelectDate}>
        <SegmentedControl
          label="Calendar view"
          options={PERIOD_OPTIONS}
          value={period}
          onChange={setPeriod}
        />
      </PeriodStepper>
      <QueryView query={query} loadingHeights={[280, 148]}>
        {(plans) =>
          period === 'month' ? (
            <>
              <MonthGrid selectedDate={selectedDate} plans={plans} onSelectDate={onSelectDate} />
              <Section
                title={formatter.formatDate(selectedDate, 'long')}
                accessory={selectedDate !== today && <LinkButton label="Today" onPress={selectToday} />}
              >
                <DayAgenda
                  ownerId={ownerId}
                  date={selectedDate}
                  plans={plans.filter((plan) => plan.date === selectedDate)}
                />
              </Section>
            </>
          ) : (
            <>
              <WeekSummary
                title={describeWeek(week, today, formatter)}
                plans={plans.filter((plan) => isDateInRange(plan.date, week))}
              />
              <WeekAgenda ownerId={ownerId} week={week} plans={plans} />
              {!isDateInRange(today, week) && (
                <Button label="Show this week" variant="plain" size="compact" onPress={selectToday} />
              )}
            </>
          )
        }
      </QueryView>
    </>
  );
}

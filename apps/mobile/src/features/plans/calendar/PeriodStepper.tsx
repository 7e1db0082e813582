import { addDays, addMonths } from '@ride/core/time/localDates';
import { DAYS_PER_WEEK } from '@ride/core/time/durations';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/layout';

export type CalendarPeriod = 'month' | 'week';

interface PeriodStepperProps {
  period: CalendarPeriod;
  date: string;
  onChange: (date: string) => void;
  /** Shown between the two buttons. */
  children: ReactNode;
}

export function PeriodStepper({ period, date, onChange, children }: PeriodStepperProps) {
  const shiftDate = (periodCount: number) =>
    onChange(period === 'month' ? addMonths(date, periodCount) : addDays(date, periodCount * DAYS_PER_WEEK));
  return (
    <Row gap="xs">
      <IconButton
        icon={CaretLeftIcon}
        label={`Previous ${period}`}
        variant="plain"
        onPress={() => shiftDate(-1)}
      />
      <Column fill>{children}</Column>
      <IconButton
        icon={CaretRightIcon}
        label={`Next ${period}`}
        variant="plain"
        onPress={() => shiftDate(1)}
      />
    </Row>
  );
}

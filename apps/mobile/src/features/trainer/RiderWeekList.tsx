import type { TrainedRiderWithPlans } from '@ride/client/plans/trainerQueries';
import { formatCount, joinDetails } from '@ride/core/formatting/text';
import { countPlanOutcomes, type Plan } from '@ride/core/plans/plan';
import type { DateRange } from '@ride/core/plans/planCalendar';
import { StyleSheet } from 'react-native';
import { useRider } from '../../state/RiderContext';
import { RiderAvatar } from '../../ui/badges';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { WeekStrip, WeekStripHeader } from './WeekStrip';

/** 2 done · 1 planned · 1 missed. */
function describeOutcomes(plans: readonly Plan[], today: string): string {
  const counts = countPlanOutcomes(plans, today);
  const outcomes = (['done', 'planned', 'missed', 'skipped'] as const).filter(
    (outcome) => counts[outcome] > 0,
  );
  return joinDetails(outcomes.map((outcome) => `${counts[outcome]}\u00a0${outcome}`)) || 'Nothing planned';
}

interface RiderWeekListProps {
  riders: TrainedRiderWithPlans[];
  week: DateRange;
  onSelectRider: (riderId: string) => void;
}

/** One row for each rider, with the outcomes of their week. */
export function RiderWeekList({ riders, week, onSelectRider }: RiderWeekListProps) {
  const { today } = useRider();
  const isLargeText = useIsLargeText();
  return (
    <Card
      variant="list"
      title={formatCount(riders.length, 'rider')}
      accessory={!isLargeText && <WeekStripHeader week={week} />}
    >
      {riders.map(({ id, displayName, plans }) => (
        <Touchable key={id} onPress={() => onSelectRider(id)} style={styles.row}>
          {!isLargeText && <RiderAvatar displayName={displayName} />}
          <Column fill gap="xxs">
            <Row gap="sm">
              <Text variant="headline" style={styles.name}>
                {displayName}
              </Text>
              {!isLargeText && <WeekStrip week={week} plans={plans} />}
            </Row>
            <Text variant="caption" color="textSecondary">
              {describeOutcomes(plans, today)}
            </Text>
          </Column>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  name: { flex: 1 },
});

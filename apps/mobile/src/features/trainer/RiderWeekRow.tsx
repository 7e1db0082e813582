import { joinDetails } from '@ride/core/formatting/text';
import { countPlanOutcomes, type Plan } from '@ride/core/plans/plan';
import type { DateRange } from '@ride/core/plans/planCalendar';
import { StyleSheet } from 'react-native';
import { useRider } from '../../state/RiderContext';
import { RiderAvatar } from '../../ui/badges';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { WeekStrip } from './WeekStrip';

/** 2 done · 1 planned · 1 missed. */
function describeOutcomes(plans: readonly Plan[], today: string): string {
  const counts = countPlanOutcomes(plans, today);
  const outcomes = (['done', 'planned', 'missed', 'skipped'] as const).filter(
    (outcome) => counts[outcome] > 0,
  );
  return joinDetails(outcomes.map((outcome) => `${counts[outcome]}\u00a0${outcome}`)) || 'Nothing planned';
}

interface RiderWeekRowProps {
  displayName: string;
  week: DateRange;
  plans: readonly Plan[];
  onPress: () => void;
}

export function RiderWeekRow({ displayName, week, plans, onPress }: RiderWeekRowProps) {
  const { today } = useRider();
  const isLargeText = useIsLargeText();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {!isLargeText && <RiderAvatar displayName={displayName} />}
      <Column fill gap="xxs">
        <Row gap="sm">
          <Text variant="headline" style={styles.name}>
            {displayName}
          </Text>
          {plans.length > 0 && !isLargeText && <WeekStrip week={week} plans={plans} />}
        </Row>
        <Text variant="caption" color="textSecondary">
          {describeOutcomes(plans, today)}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  name: { flex: 1 },
});

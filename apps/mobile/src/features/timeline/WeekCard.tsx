import type { SessionScope } from '@ride/client/sessions/sessionScope';
import { summarizeWeek, type WeekSummary } from '@ride/client/sessions/summarizeWeek';
import { formatQuantity, type Formatter } from '@ride/core/formatting/Formatter';
import { formatCount, formatRoundedDuration, joinDetails } from '@ride/core/formatting/text';
import type { SessionKind } from '@ride/core/sessions/session';
import { getWeekStart } from '@ride/core/time/localDates';
import { keepPreviousData } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useDatabaseQuery } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { Skeleton } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useColors, useIsLargeText } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

export const WEEK_CARD_HEIGHT = 107;
const MAX_BAR_HEIGHT = 46;
const MIN_BAR_HEIGHT = 4;

const KIND_NOUNS: Record<SessionKind, string> = {
  ride: 'ride',
  walk: 'walk',
  run: 'run',
  bike: 'bike ride',
  strength: 'workout',
};

/** Such as "4 rides · 31.6 km · 1 run": the distance is that of the kind before it. */
function describeKinds({ kinds }: WeekSummary, formatter: Formatter): string {
  if (kinds.length === 0) return 'Nothing recorded yet';
  return joinDetails(
    kinds.flatMap(({ kind, sessionCount, distanceM }, index) => [
      formatCount(sessionCount, KIND_NOUNS[kind]),
      index === 0 && distanceM > 0 && formatQuantity(formatter.formatDistance(distanceM)),
    ]),
  );
}

function DayBars({ days }: Pick<WeekSummary, 'days'>) {
  const colors = useColors();
  const { formatter, today } = useRider();
  const maxMovingSec = Math.max(1, ...days.map(({ movingSec }) => movingSec));
  return (
    <Row aria-hidden align="flex-end" gap="xs" justify="space-between">
      {days.map(({ date, movingSec }) => {
        const height = MIN_BAR_HEIGHT + (movingSec / maxMovingSec) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
        const color = date === today ? colors.heroAccent : colors.onHeroSecondary;
        return (
          <Column key={date} align="center" justify="flex-end" gap="xs" style={styles.day}>
            <View
              style={[styles.bar, { height, backgroundColor: movingSec > 0 ? color : colors.heroTrack }]}
            />
            <Text variant="axis" color={date === today ? 'onHero' : 'onHeroSecondary'}>
              {formatter.formatDate(date, 'weekdayInitial')}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

/** This ISO week's moving time, by day. It opens Stats. */
export function WeekCard({ scope }: { scope: SessionScope }) {
  const navigation = useAppNavigation();
  const { formatter, today } = useRider();
  const isLargeText = useIsLargeText();
  const weekStart = getWeekStart(today);
  const { data: week, isError } = useDatabaseQuery(
    ['weekSummary', scope, weekStart],
    (database) => summarizeWeek(database, scope, weekStart),
    { placeholderData: keepPreviousData },
  );
  // The list below reports a failure of the database.
  if (!week) return isError ? null : <Skeleton heights={[WEEK_CARD_HEIGHT]} />;
  const Layout = isLargeText ? Column : Row;
  return (
    <Card variant="hero" onPress={() => navigation.navigate('Stats', { scope })}>
      <Layout gap="md">
        <Column fill={!isLargeText} gap="xxs">
          <Text variant="caption" color="onHeroSecondary">
            This week
          </Text>
          <Text variant="figure" color="onHero" isTabular>
            {formatRoundedDuration(week.days.reduce((sum, day) => sum + day.movingSec, 0))}
          </Text>
          <Text variant="caption" color="onHeroSecondary">
            {describeKinds(week, formatter)}
          </Text>
        </Column>
        <DayBars days={week.days} />
      </Layout>
    </Card>
  );
}

const styles = StyleSheet.create({
  day: { minWidth: 14, minHeight: MAX_BAR_HEIGHT + 18 },
  bar: { width: spacing.md, borderRadius: spacing.xs },
});

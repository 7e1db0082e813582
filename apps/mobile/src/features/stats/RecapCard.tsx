import type { SessionScope } from '@ride/client/sessions/sessionScope';
import { getMonthlyRecap } from '@ride/client/stats/statsQueries';
import { addMonths, getMonthEnd, getMonthStart } from '@ride/core/time/localDates';
import { isPeriodLocked } from '@ride/core/training/isPeriodLocked';
import { keepPreviousData } from '@tanstack/react-query';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useDatabaseQuery } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Figure, FigureRow } from '../../ui/Figure';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { QueryView } from '../../ui/QueryView';
import { Text } from '../../ui/Text';
import { useColors, useIsLargeText } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { ChartLegend } from './ChartLegend';
import { describeRecap, type RecapDescription } from './describeRecap';
import { useShareRecap } from './useShareRecap';

function RecapFigures({ description: { figures, gaits, notes } }: { description: RecapDescription }) {
  const colors = useColors();
  return (
    <>
      <FigureRow>
        {figures.map((figure) => (
          <Figure key={figure.label} isOnHero {...figure} />
        ))}
      </FigureRow>
      {gaits.length > 0 && (
        <Column gap="sm">
          <View aria-hidden style={styles.gaitBar}>
            {gaits.map(({ gait, durationSec }) => (
              <View key={gait} style={{ flexGrow: durationSec, backgroundColor: colors[gait] }} />
            ))}
          </View>
          <ChartLegend isOnHero items={gaits.map(({ gait, label }) => ({ label, color: gait }))} />
        </Column>
      )}
      {notes.length > 0 && (
        <Column gap="xs">
          {notes.map((note) => (
            <Text key={note} variant="caption" color="onHero">
              {note}
            </Text>
          ))}
        </Column>
      )}
    </>
  );
}

function LockedRecap() {
  const navigation = useAppNavigation();
  return (
    <>
      <Text variant="detail" color="onHeroSecondary">
        This month is safely stored. Premium opens every recap.
      </Text>
      <Button
        label="See Premium"
        variant="onHero"
        size="compact"
        onPress={() => navigation.navigate('Premium')}
      />
    </>
  );
}

/** One month's totals, from the month of `firstDate` to the current one. */
export function RecapCard({ scope, firstDate }: { scope: SessionScope; firstDate: string }) {
  const { formatter, today, historyStartDate } = useRider();
  const isLargeText = useIsLargeText();
  const currentMonthStart = getMonthStart(today);
  const [monthStart, setMonthStart] = useState(currentMonthStart);
  const query = useDatabaseQuery(
    ['monthlyRecap', scope, monthStart, today],
    (database) => getMonthlyRecap(database, scope, monthStart, today),
    { placeholderData: keepPreviousData },
  );
  const share = useShareRecap(scope);

  function formatTitle(shownMonthStart: string): string {
    if (Number.parseInt(shownMonthStart, 10) !== Number.parseInt(today, 10))
      return formatter.formatDate(shownMonthStart, 'monthAndYear');
    return `${formatter.formatDate(shownMonthStart, 'month')} ${shownMonthStart === currentMonthStart ? 'so far' : 'recap'}`;
  }

  return (
    <QueryView query={query} loadingHeights={[210]}>
      {(recap) => {
        const description = describeRecap(recap, scope, formatter);
        const isLocked = isPeriodLocked(getMonthEnd(recap.monthStart), historyStartDate);
        const buttonProps = { variant: 'plain', color: 'onHero' } as const;
        return (
          <Card variant="hero">
            <Row wrap style={styles.header}>
              <Text
                variant="title"
                color="onHero"
                role="heading"
                style={isLargeText ? styles.fullWidthTitle : styles.title}
              >
                {formatTitle(recap.monthStart)}
              </Text>
              <IconButton
                {...buttonProps}
                icon={CaretLeftIcon}
                label="Previous month"
                isDisabled={monthStart <= firstDate}
                onPress={() => setMonthStart(addMonths(monthStart, -1))}
              />
              <IconButton
                {...buttonProps}
                icon={CaretRightIcon}
                label="Next month"
                isDisabled={monthStart >= currentMonthStart}
                onPress={() => setMonthStart(addMonths(monthStart, 1))}
              />
              <IconButton
                {...buttonProps}
                icon={ExportIcon}
                label="Share recap"
                isDisabled={isLocked || description.isEmpty || share.isPending}
                onPress={() => share.mutate({ monthStart: recap.monthStart, description })}
              />
            </Row>
            {isLocked ? <LockedRecap /> : <RecapFigures description={description} />}
          </Card>
        );
      }}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
  title: { flex: 1 },
  fullWidthTitle: { width: '100%' },
  gaitBar: {
    flexDirection: 'row',
    gap: spacing.xxs,
    height: 10,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
});

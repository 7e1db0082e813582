import { getTrimRange } from '@ride/core/sessions/buildTrack';
import type { Session } from '@ride/core/sessions/session';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { useBottomPadding } from '../../ui/screens';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { GaitChart } from './charts/GaitChart';
import { TimeAxis } from './charts/TimeAxis';

interface GaitListScreenProps<Item> {
  session: Session;
  introduction: string;
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** Stays in view below the list. */
  footer?: ReactNode;
}

/** A list in time order, below the ride's gait bar, which stays in view. */
export function GaitListScreen<Item>({
  session,
  introduction,
  items,
  renderItem,
  footer,
}: GaitListScreenProps<Item>) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const range = getTrimRange(session);
  return (
    <Column fill>
      <Card style={styles.chart}>
        <Column gap="xs">
          <GaitChart segments={session.gaitSegments} range={range} />
          <TimeAxis range={range} />
        </Column>
      </Card>
      <List
        data={items}
        renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
        ListHeaderComponent={
          <Text variant="detail" color="textSecondary" style={styles.introduction}>
            {introduction}
          </Text>
        }
        contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom }}
      />
      {footer ? <View style={[styles.footer, { paddingBottom }]}>{footer}</View> : null}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { marginHorizontal: spacing.screen, marginVertical: spacing.sm },
  introduction: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  row: {
    minHeight: 52,
    justifyContent: 'center',
    paddingVertical: spacing.xxs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  footer: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
}));

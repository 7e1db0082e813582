import type { ColorName } from '@ride/core/design/colors';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';

export interface LegendItem {
  label: string;
  color: ColorName;
  isOutlined?: boolean;
}

export function ChartLegend({ items, isOnHero = false }: { items: LegendItem[]; isOnHero?: boolean }) {
  const colors = useColors();
  return (
    <Row wrap style={styles.legend}>
      {items.map(({ label, color, isOutlined }) => (
        <Row key={color} gap="xs">
          <View
            style={[
              styles.dot,
              { borderColor: colors[color] },
              !isOutlined && { backgroundColor: colors[color] },
            ]}
          />
          <Text variant="caption" color={isOnHero ? 'onHeroSecondary' : 'textSecondary'} isTabular>
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: spacing.md, rowGap: spacing.xs },
  dot: { width: 10, height: 10, borderRadius: radius.full, borderWidth: 1.5 },
});

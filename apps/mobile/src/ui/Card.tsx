import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Row } from './layout';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radius, spacing } from './tokens';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** `list` has no gap and less vertical padding, for ListRows. `planned` marks what has not happened yet. */
  variant?: 'surface' | 'list' | 'hero' | 'planned';
  title?: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
  accessibleLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  variant = 'surface',
  title,
  accessory,
  onPress,
  accessibleLabel,
  style,
}: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  const content = (
    <>
      {title !== undefined && (
        <Row justify="space-between" gap="md" wrap style={variant === 'list' && styles.listHeader}>
          <Text
            variant="headline"
            role="heading"
            color={variant === 'hero' ? 'onHero' : 'text'}
            style={styles.title}
          >
            {title}
          </Text>
          {accessory}
        </Row>
      )}
      {children}
    </>
  );
  if (!onPress) return <View style={cardStyle}>{content}</View>;
  return (
    <Touchable aria-label={accessibleLabel} onPress={() => onPress()} style={cardStyle}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  surface: { backgroundColor: colors.surface },
  list: { backgroundColor: colors.surface, paddingVertical: spacing.sm, gap: 0 },
  hero: { backgroundColor: colors.heroBackground, borderColor: colors.heroBackground },
  planned: { borderStyle: 'dashed', borderColor: colors.halt },
  listHeader: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  title: { flexShrink: 1 },
}));

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useIsLargeText } from './theme';
import { spacing } from './tokens';

interface FigureProps {
  label: string;
  /** Null shows a dash: nothing was measured. */
  value: string | null;
  unit?: string;
  variant?: 'figureSmall' | 'figure' | 'figureLarge' | 'timer';
  isOnHero?: boolean;
}

/** A number with a smaller unit, above its label. Spread a formatted Quantity into it. */
export function Figure({ label, value, unit, variant = 'figure', isOnHero = false }: FigureProps) {
  const secondaryColor = isOnHero ? 'onHeroSecondary' : 'textSecondary';
  const spokenValue = value === null ? 'not measured' : [value, unit].filter(Boolean).join(' ');
  return (
    <View accessible role="group" aria-label={`${label}: ${spokenValue}`} style={styles.figure}>
      <Text variant={variant} color={isOnHero ? 'onHero' : 'text'} isTabular>
        {value ?? '–'}
        {unit !== undefined && value !== null && (
          <Text variant="caption" color={secondaryColor}>{` ${unit}`}</Text>
        )}
      </Text>
      <Text variant="caption" color={secondaryColor}>
        {label}
      </Text>
    </View>
  );
}

/** Figures in equal columns. With large text they keep their own width and wrap. */
export function FigureRow({ children }: { children: ReactNode[] }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.row, isLargeText && styles.wrappedRow]}>
      {children.map((child, index) =>
        child ? (
          <View key={index} style={!isLargeText && styles.column}>
            {child}
          </View>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexShrink: 1 },
  row: { flexDirection: 'row', gap: spacing.sm },
  wrappedRow: { flexWrap: 'wrap', columnGap: spacing.xl },
  column: { flex: 1 },
});

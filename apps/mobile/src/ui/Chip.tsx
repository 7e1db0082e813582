import { createContext, useContext, useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radius, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

/** Null in a group that wraps. */
const ChipScrollContext = createContext<RefObject<ScrollView | null> | null>(null);

/** A selected chip that ends beyond this offset may be off the screen of the smallest phone. */
const VISIBLE_WIDTH = 335;

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  leading?: ReactNode;
}

/** One choice of several. */
export function Chip({ label, isSelected, onPress, leading }: ChipProps) {
  const styles = useStyles();
  const scrollRef = useContext(ChipScrollContext);

  function revealSelection({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const overflowWidth = layout.x + layout.width - VISIBLE_WIDTH;
    if (isSelected && overflowWidth > 0) scrollRef?.current?.scrollTo({ x: overflowWidth, animated: false });
  }

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      onLayout={revealSelection}
      style={[styles.target, scrollRef && styles.scrollingTarget]}
    >
      <View style={[styles.chip, leading !== undefined && styles.withLeading, isSelected && styles.selected]}>
        {leading}
        <Text
          variant="label"
          color={isSelected ? 'background' : 'text'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipGroupProps {
  label: string;
  /** `scroll` runs from edge to edge, inside a parent that has the screen margin. */
  layout?: 'wrap' | 'scroll';
  children: ReactNode;
}

export function ChipGroup({ label, layout = 'wrap', children }: ChipGroupProps) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, layout === 'wrap' && styles.wrap]}>
      {children}
    </View>
  );
  if (layout === 'wrap') return group;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      <ChipScrollContext value={scrollRef}>{group}</ChipScrollContext>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    // The width of a card's content on the smallest phone.
    maxWidth: 300,
    paddingVertical: spacing.xs,
    justifyContent: 'center',
  },
  // Leaves a part of the next chip in view, which shows that the group scrolls.
  scrollingTarget: { maxWidth: 220 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  withLeading: { paddingLeft: 6 },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', columnGap: spacing.sm },
  wrap: { flexWrap: 'wrap' },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  scrollContent: { paddingHorizontal: spacing.screen },
}));

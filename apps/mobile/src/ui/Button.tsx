import type { ColorName } from '@ride/core/design/colors';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { FontScaleLimit } from './FontScaleLimit';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { useColors, useIsLargeText } from './theme';
import { radius, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryContainer', foreground: 'primary' },
  plain: { background: null, foreground: 'primary' },
  danger: { background: 'dangerContainer', foreground: 'danger' },
  plainDanger: { background: null, foreground: 'danger' },
  onHero: { background: 'onHero', foreground: 'night' },
  onHeroSecondary: { background: 'heroTrack', foreground: 'onHero' },
  onHeroPlain: { background: null, foreground: 'onHero' },
} as const satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

const HEIGHTS = { compact: sizes.touchTarget, regular: sizes.button, riding: sizes.ridingButton };
const MAX_HEADER_FONT_SCALE = 1.2;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof HEIGHTS;
  icon?: IconSource;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for VoiceOver when several buttons on a screen read the same. */
  accessibleLabel?: string;
  /** For placement only, such as `flex`. */
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibleLabel,
  style,
}: ButtonProps) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibleLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { minHeight: HEIGHTS[size] },
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && !isLargeText && (
        <Icon source={icon} color={foreground} size={20} weight={variant === 'primary' ? 'fill' : 'bold'} />
      )}
      <Text
        variant={size === 'compact' ? 'label' : 'headline'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** A text action in the navigation bar, whose height does not follow Dynamic Type. */
export function HeaderButton({ label, onPress }: Pick<ButtonProps, 'label' | 'onPress'>) {
  return (
    <FontScaleLimit maxScale={MAX_HEADER_FONT_SCALE}>
      <Button label={label} variant="plain" size="compact" onPress={onPress} />
    </FontScaleLimit>
  );
}

/** A text action at the end of a heading row. */
export function LinkButton({
  label,
  onPress,
  accessibleLabel,
}: Pick<ButtonProps, 'label' | 'onPress' | 'accessibleLabel'>) {
  return (
    <Touchable aria-label={accessibleLabel ?? label} onPress={() => onPress()} style={styles.link}>
      <Text variant="label" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
  // The negative margin keeps the 44-point target from making its row taller.
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});

import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { radius, spacing } from './tokens';
import { TONES, type Tone } from './tones';

/** A short status, such as "Pending" or "In 7 days". */
export function Pill({ label, tone = 'primary', icon }: { label: string; tone?: Tone; icon?: IconSource }) {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon source={icon} color={foreground} size={14} weight="bold" />}
      <Text variant="captionStrong" color={foreground} style={styles.pillLabel}>
        {label}
      </Text>
    </View>
  );
}

/** An icon on a tinted disc, at the start of a row. */
export function IconBadge({
  icon,
  tone = 'primary',
  size = 40,
}: {
  icon: IconSource;
  tone?: Tone;
  size?: number;
}) {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon source={icon} color={foreground} size={Math.round(size * 0.54)} />
    </View>
  );
}

/** A rider's initials on a tinted disc. */
export function RiderAvatar({ displayName, size = 40 }: { displayName: string; size?: number }) {
  const colors = useColors();
  const initials = displayName
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('');
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: colors.primaryContainer }]}
    >
      <Text variant="label" color="primary" style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}>
        {initials.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.md,
    maxWidth: '100%',
  },
  pillLabel: { flexShrink: 1 },
  disc: { borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
});

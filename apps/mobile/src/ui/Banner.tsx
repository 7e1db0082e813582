import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { useColors, useIsLargeText } from './theme';
import { radius, sizes, spacing } from './tokens';
import { TONES, type Tone } from './tones';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconSource;
  action?: { label: string; onPress: () => void };
}

/** A notice within a screen. */
export function Banner({ message, title, tone = 'warning', icon, action }: BannerProps) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { background, foreground } = TONES[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  const actionButton = action && (
    <Touchable onPress={() => action.onPress()} style={styles.action}>
      <Text variant="label" color={foreground}>
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      {icon && !isLargeText && <Icon source={icon} color={foreground} size={20} />}
      <Column fill gap={isLargeText ? 'sm' : 'xxs'}>
        {title !== undefined && (
          <Text variant="label" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant={title === undefined ? 'detail' : 'caption'} color={foreground}>
          {message}
        </Text>
        {isLargeText && actionButton}
      </Column>
      {!isLargeText && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.md,
  },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -spacing.sm,
    justifyContent: 'center',
  },
});

import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { Icon } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { useColors, useIsLargeText } from './theme';
import { sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** An avatar, an IconBadge or an Icon. Large text takes its space. */
  leading?: ReactNode;
  /** Secondary text at the end, such as a setting's current value. */
  value?: string;
  /** Replaces the caret. It must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  leading,
  value,
  trailing,
  onPress,
  isDestructive = false,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const valueText = value !== undefined && (
    <Text
      variant="detail"
      color="textSecondary"
      numberOfLines={isLargeText ? undefined : 1}
      style={!isLargeText && styles.value}
    >
      {value}
    </Text>
  );
  const content = (
    <>
      {!isLargeText && leading}
      <Column fill gap="xxs">
        <Text variant={subtitle ? 'headline' : 'body'} color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && valueText}
      </Column>
      {!isLargeText && valueText}
      {trailing ??
        (onPress && !isDestructive && (
          <Icon source={CaretRightIcon} color="textSecondary" size={sizes.smallIcon} />
        ))}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ isOn, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // On iOS, Switch ignores aria-label and aligns itself to the top.
          accessibilityLabel={rowProps.title}
          style={styles.switch}
          value={isOn}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ true: colors.primary, false: colors.halt }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget + spacing.xs,
    paddingVertical: spacing.sm,
  },
  switch: { alignSelf: 'center' },
  value: { maxWidth: '50%' },
});

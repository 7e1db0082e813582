import type { ColorName } from '@ride/core/design/colors';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface FooterLinkProps {
  label: string;
  color?: ColorName;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A small text action in a screen's fine print. */
export function FooterLink({ label, color = 'primary', isDisabled, onPress }: FooterLinkProps) {
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.link}>
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm, justifyContent: 'center' },
});

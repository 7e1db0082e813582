import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconBadge } from '../../../ui/badges';
import type { IconSource } from '../../../ui/Icon';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useIsLargeText } from '../../../ui/theme';
import { spacing } from '../../../ui/tokens';
import type { Tone } from '../../../ui/tones';

const ICON_SIZE = 72;

interface PaneMessageProps {
  icon: IconSource;
  tone?: Tone;
  title: string;
  message: string;
  /** A button. */
  children?: ReactNode;
}

/** Fills the live view's pane in place of the map. */
export function PaneMessage({ icon, tone, title, message, children }: PaneMessageProps) {
  const isLargeText = useIsLargeText();
  return (
    <Column align="center" justify="center" gap="sm" style={styles.pane}>
      {!isLargeText && <IconBadge icon={icon} size={ICON_SIZE} tone={tone} />}
      <Text variant="heading" role="heading" align="center">
        {title}
      </Text>
      <Text variant="detail" color="textSecondary" align="center">
        {message}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ pane: { flexGrow: 1, padding: spacing.sm } });

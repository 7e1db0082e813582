import { StyleSheet } from 'react-native';
import { IconBadge } from '../../ui/badges';
import type { IconSource } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

const BADGE_SIZE = 56;

/** With large text it is more compact, so that the first field stays near the top. */
export function FormHeading({ icon, title, message }: { icon?: IconSource; title: string; message: string }) {
  const isLargeText = useIsLargeText();
  return (
    <Column gap="lg" style={styles.heading}>
      {icon && !isLargeText && <IconBadge icon={icon} size={BADGE_SIZE} />}
      <Column gap="xs">
        <Text variant="display" role="heading">
          {title}
        </Text>
        <Text variant={isLargeText ? 'caption' : 'body'} color="textSecondary">
          {message}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { marginBottom: spacing.xs } });

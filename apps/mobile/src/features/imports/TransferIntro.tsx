import { StyleSheet } from 'react-native';
import type { IconSource } from '../../ui/Icon';
import { Landscape } from '../../ui/Landscape';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';

interface TransferIntroProps {
  icon: IconSource;
  title: string;
  message: string;
}

/** The illustrated heading of the Import and Export screens. */
export function TransferIntro({ icon, title, message }: TransferIntroProps) {
  const isLargeText = useIsLargeText();
  return (
    <Column gap="lg" style={styles.intro}>
      {!isLargeText && <Landscape subject={icon} style={styles.illustration} />}
      <Column gap="xs">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="detail" color="textSecondary">
          {message}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { paddingBottom: spacing.sm },
  illustration: { height: 172, borderRadius: radius.card, overflow: 'hidden' },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './Text';
import { spacing } from './tokens';

interface SectionProps {
  title: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
  /** An explanation below the content. */
  footnote?: string;
  children?: ReactNode;
}

export function Section({ title, accessory, footnote, children }: SectionProps) {
  return (
    <Column gap="sm" style={styles.section}>
      <Row justify="space-between" gap="sm">
        <Text variant="captionStrong" color="textSecondary" role="heading" style={styles.title}>
          {title}
        </Text>
        {accessory}
      </Row>
      {children}
      {footnote !== undefined && (
        <Text variant="caption" color="textSecondary">
          {footnote}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: spacing.xs }, title: { flexShrink: 1 } });

import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { SignpostIcon } from 'phosphor-react-native/src/icons/Signpost';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { IconBadge } from './badges';
import { Button } from './Button';
import { Card } from './Card';
import { Landscape } from './Landscape';
import { Column, Row } from './layout';
import { Text } from './Text';
import { createThemedStyles, useIsLargeText } from './theme';
import { radius, spacing } from './tokens';

interface EmptyStateProps {
  title: string;
  message: string;
  subject?: ComponentProps<typeof Landscape>['subject'];
  /** The buttons. */
  children?: ReactNode;
}

/** First use: an illustration, one sentence and one action. */
export function EmptyState({ title, message, subject, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Column gap="xl" style={styles.emptyState}>
      <Landscape subject={subject} style={styles.illustration} />
      <Column gap="sm">
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        <Text variant="detail" color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      </Column>
      <Column gap="xs">{children}</Column>
    </Column>
  );
}

export function ErrorState({
  message = 'Nothing has been lost. Please try again.',
  onRetry,
  onBack,
}: {
  message?: string;
  onRetry: () => void;
  /** For a screen that may have no navigation bar. */
  onBack?: () => void;
}) {
  return (
    <EmptyState subject={WarningIcon} title="That didn’t load" message={message}>
      <Button label="Try again" variant="secondary" onPress={onRetry} />
      {onBack && <Button label="Go back" variant="plain" onPress={onBack} />}
    </EmptyState>
  );
}

export function NotFoundState({
  title,
  message,
  onBack,
}: {
  title: string;
  message: string;
  onBack: () => void;
}) {
  return (
    <EmptyState subject={SignpostIcon} title={title} message={message}>
      <Button label="Go back" variant="secondary" onPress={onBack} />
    </EmptyState>
  );
}

/** Stands where a Premium feature would be. */
export function LockedCard({
  title,
  message,
  onUpgrade,
}: {
  title: string;
  message: string;
  onUpgrade: () => void;
}) {
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <Row gap="md" align="flex-start">
        {!isLargeText && <IconBadge icon={LockSimpleIcon} tone="warning" />}
        <Column fill gap="xxs">
          <Text variant="headline">{title}</Text>
          <Text variant="detail" color="textSecondary">
            {message}
          </Text>
        </Column>
      </Row>
      <Button label="See Premium" variant="secondary" size="compact" onPress={onUpgrade} />
    </Card>
  );
}

const DEFAULT_SKELETON_HEIGHTS = [96, 148, 148];
const MIN_SKELETON_HEIGHT_FOR_BODY = 120;

/** The outlines of the cards that are loading, at their heights. */
export function Skeleton({ heights = DEFAULT_SKELETON_HEIGHTS }: { heights?: number[] }) {
  const styles = useStyles();
  return (
    <Column gap="md" accessible role="progressbar" aria-label="Loading">
      {heights.map((height, index) => (
        <Card key={index} style={[styles.skeletonCard, { height }]}>
          <Row gap="md">
            <View style={[styles.placeholder, styles.avatarPlaceholder]} />
            <Column fill gap="sm">
              <View style={[styles.placeholder, styles.titlePlaceholder]} />
              <View style={[styles.placeholder, styles.subtitlePlaceholder]} />
            </Column>
          </Row>
          {height >= MIN_SKELETON_HEIGHT_FOR_BODY && <View style={styles.bodyPlaceholder} />}
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  emptyState: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.sm },
  illustration: { width: '100%', aspectRatio: 1.55, borderRadius: radius.sheet },
  message: { paddingHorizontal: spacing.md },
  skeletonCard: { justifyContent: 'center', overflow: 'hidden' },
  placeholder: { borderRadius: radius.full, backgroundColor: colors.border },
  avatarPlaceholder: { width: 40, height: 40 },
  titlePlaceholder: { width: '55%', height: spacing.md },
  subtitlePlaceholder: { width: '35%', height: spacing.sm },
  bodyPlaceholder: { flex: 1, borderRadius: radius.md, backgroundColor: colors.background },
}));

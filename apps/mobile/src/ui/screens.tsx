import { useState, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from './layout';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { spacing } from './tokens';

interface ScreenProps extends Pick<ScrollViewProps, 'refreshControl'> {
  children: ReactNode;
  /** The screen's main buttons. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** The padding that keeps content at the bottom of a screen clear of the home indicator. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.screen);
}

/** A screen below a navigation bar. The footer stays in view. */
export function ScrollScreen({ children, footer, refreshControl, scrollRef }: ScreenProps) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isFooterOverContent = contentHeight - spacing.lg > viewportHeight;
  return (
    <View style={styles.screen}>
      <ScrollView
        ref={scrollRef}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        refreshControl={refreshControl}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: footer ? spacing.lg : paddingBottom }]}
      >
        {children}
      </ScrollView>
      {footer ? (
        <View style={[styles.pinnedFooter, isFooterOverContent && styles.footerDivider, { paddingBottom }]}>
          {footer}
        </View>
      ) : null}
    </View>
  );
}

/** A screen with text fields. The footer scrolls with them, so that the keyboard never hides it. */
export function FormScreen({ children, footer, scrollRef }: ScreenProps) {
  const styles = useStyles();
  return (
    <ScrollScreen scrollRef={scrollRef}>
      <View style={styles.fields}>{children}</View>
      <View style={styles.scrollingFooter}>{footer}</View>
    </ScrollScreen>
  );
}

interface TabScreenProps {
  title: string;
  /** Icon buttons opposite the title. */
  actions?: ReactNode;
  /** Stays in view below the title, such as a banner or filter chips. */
  header?: ReactNode;
  /** A TabScrollView, or a list with TAB_CONTENT_STYLE. */
  children: ReactNode;
}

export function TabScreen({ title, actions, header, children }: TabScreenProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top + spacing.sm }]}>
      <View style={styles.tabHeader}>
        <Row gap="sm" style={styles.titleRow}>
          <Text variant="display" role="heading" style={styles.title}>
            {title}
          </Text>
          {actions}
        </Row>
        {header}
      </View>
      {children}
    </View>
  );
}

/** The bottom padding clears the Record button, which rises above the tab bar. */
export const TAB_CONTENT_STYLE = {
  paddingHorizontal: spacing.screen,
  paddingTop: spacing.xs,
  paddingBottom: spacing.xxl + spacing.sm,
};

export function TabScrollView({
  children,
  refreshControl,
}: Pick<ScreenProps, 'children' | 'refreshControl'>) {
  const styles = useStyles();
  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={[styles.content, TAB_CONTENT_STYLE]}>
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  pinnedFooter: {
    gap: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: 'transparent',
  },
  footerDivider: { borderTopColor: colors.border },
  fields: { gap: spacing.lg },
  scrollingFooter: { marginTop: 'auto', gap: spacing.xs, paddingTop: spacing.md },
  tabHeader: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  titleRow: { minHeight: 44 },
  title: { flex: 1 },
}));

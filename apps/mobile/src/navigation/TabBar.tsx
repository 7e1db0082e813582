import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { HorseIcon } from 'phosphor-react-native/src/icons/Horse';
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import { RecordIcon } from 'phosphor-react-native/src/icons/Record';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MinimizedRecordingBar } from '../features/recording/MinimizedRecordingBar';
import { useOpenRecording } from '../features/recording/useOpenRecording';
import { Icon, type IconSource } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { radius, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import type { TabRoutes } from './routes';

const TAB_ICON_SIZE = 25;
const RECORD_BUTTON_SIZE = 62;
const TAB_NAMES = ['Timeline', 'Plans', 'Record', 'Horses', 'Community'] as const;

interface TabButtonProps {
  name: (typeof TAB_NAMES)[number];
  isSelected: boolean;
  onPress: () => void;
  /** The icon. */
  children: ReactNode;
}

function TabButton({ name, isSelected, onPress, children }: TabButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      // iOS has no trait for the tab role.
      accessibilityHint={`Tab ${TAB_NAMES.indexOf(name) + 1} of ${TAB_NAMES.length}`}
      // The label barely grows with Dynamic Type, so a long press magnifies it, as in the system's tab bar.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={() => onPress()}
      style={styles.tab}
    >
      {children}
      <Text variant="tab" color={isSelected ? 'primary' : 'textSecondary'}>
        {name}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const openRecording = useOpenRecording();

  function renderTab(name: keyof TabRoutes, icon: IconSource) {
    const route = state.routes.find((candidate) => candidate.name === name);
    const isSelected = state.routes[state.index] === route;
    const selectTab = () => {
      // Lists listen for this event to scroll to the top.
      navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
      navigation.navigate(name);
    };
    return (
      <TabButton name={name} isSelected={isSelected} onPress={selectTab}>
        <Icon
          source={icon}
          color={isSelected ? 'primary' : 'textSecondary'}
          size={TAB_ICON_SIZE}
          weight={isSelected ? 'fill' : 'regular'}
        />
      </TabButton>
    );
  }

  return (
    <View>
      <MinimizedRecordingBar />
      <View
        role="tablist"
        style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.xs, spacing.xs) }]}
      >
        {renderTab('Timeline', ListBulletsIcon)}
        {renderTab('Plans', CalendarBlankIcon)}
        <TabButton name="Record" isSelected={false} onPress={openRecording}>
          <View style={styles.recordButton}>
            <Icon source={RecordIcon} color="onPrimary" size={28} weight="fill" />
          </View>
        </TabButton>
        {renderTab('Horses', HorseIcon)}
        {renderTab('Community', UsersThreeIcon)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    height: 54,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xxs,
    paddingBottom: spacing.xs,
  },
  recordButton: {
    width: RECORD_BUTTON_SIZE,
    height: RECORD_BUTTON_SIZE,
    marginBottom: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 5,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));

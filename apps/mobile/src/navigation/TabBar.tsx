import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { HorseIcon } from 'phosphor-react-native/src/icons/Horse';
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import { RecordIcon } from 'phosphor-react-native/src/icons/Record';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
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

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const openRecording = useOpenRecording();

  function renderTab(name: keyof TabRoutes, icon: IconSource) {
    const route = state.routes.find((candidate) => candidate.name === name);
    const isSelected = state.routes[state.index] === route;
    const color = isSelected ? 'primary' : 'textSecondary';
    const selectTab = () => {
      // Lists listen for this event to scroll to the top.
      navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
      navigation.navigate(name);
    };
    return (
      <Touchable role="tab" aria-selected={isSelected} onPress={selectTab} style={styles.tab}>
        <Icon source={icon} color={color} size={TAB_ICON_SIZE} weight={isSelected ? 'fill' : 'regular'} />
        <Text variant="tab" color={color}>
          {name}
        </Text>
      </Touchable>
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
        <Touchable role="tab" aria-selected={false} onPress={() => openRecording()} style={styles.tab}>
          <View style={styles.recordButton}>
            <Icon source={RecordIcon} color="onPrimary" size={28} weight="fill" />
          </View>
          <Text variant="tab" color="textSecondary">
            Record
          </Text>
        </Touchable>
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

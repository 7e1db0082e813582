import type { SessionScope } from '@ride/client/sessions/sessionScope';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { Pressable, StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useDependencies } from '../../platform/AppDependencies';
import { useRider } from '../../state/RiderContext';
import { RiderAvatar } from '../../ui/badges';
import { IconButton } from '../../ui/IconButton';
import { useColors } from '../../ui/theme';
import { PRESSED_OPACITY, sizes } from '../../ui/tokens';

/** The button covers the avatar instead of containing it, because the initials are a picture, not its label. */
function SettingsButton() {
  const navigation = useAppNavigation();
  const { account } = useRider();
  const pressedStyle = { backgroundColor: useColors().background, opacity: 1 - PRESSED_OPACITY };
  return (
    <View>
      <RiderAvatar displayName={account.displayName ?? ''} size={sizes.touchTarget} />
      <Pressable
        role="button"
        aria-label="Settings"
        onPress={() => navigation.navigate('Settings')}
        style={({ pressed }) => [StyleSheet.absoluteFill, pressed && pressedStyle]}
      />
    </View>
  );
}

export function TimelineActions({ scope, hasStats }: { scope: SessionScope; hasStats: boolean }) {
  const navigation = useAppNavigation();
  const { dialogs } = useDependencies();

  const showAddMenu = () =>
    dialogs.showMenu({
      title: 'Add a past session',
      items: [
        { label: 'Enter it by hand', onSelect: () => navigation.navigate('ManualSession') },
        { label: 'Import from another app', onSelect: () => navigation.navigate('Import') },
      ],
    });
  return (
    <>
      <IconButton icon={PlusIcon} label="Add a past session" onPress={showAddMenu} />
      {hasStats && (
        <IconButton
          icon={ChartBarIcon}
          label="Stats"
          onPress={() => navigation.navigate('Stats', { scope })}
        />
      )}
      <SettingsButton />
    </>
  );
}

import type { SessionScope } from '@ride/client/sessions/sessionScope';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useAppNavigation } from '../../navigation/routes';
import { useDependencies } from '../../platform/AppDependencies';
import { useRider } from '../../state/RiderContext';
import { RiderAvatar } from '../../ui/badges';
import { IconButton } from '../../ui/IconButton';
import { sizes } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

export function TimelineActions({ scope, hasSessions }: { scope: SessionScope; hasSessions: boolean }) {
  const navigation = useAppNavigation();
  const { dialogs } = useDependencies();
  const { account } = useRider();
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
      {hasSessions && (
        <IconButton
          icon={ChartBarIcon}
          label="Stats"
          onPress={() => navigation.navigate('Stats', { scope })}
        />
      )}
      <Touchable aria-label="Settings" onPress={() => navigation.navigate('Settings')}>
        <RiderAvatar displayName={account.displayName ?? ''} size={sizes.touchTarget} />
      </Touchable>
    </>
  );
}

import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useAppNavigation } from '../../navigation/routes';
import { useDependencies } from '../../platform/AppDependencies';
import { IconButton } from '../../ui/IconButton';

export function NewChallengeButton() {
  const { dialogs } = useDependencies();
  const navigation = useAppNavigation();
  const items = [
    {
      label: 'Set a personal goal',
      onSelect: () => navigation.navigate('ChallengeForm', { kind: 'personal' }),
    },
    {
      label: 'Challenge a friend',
      onSelect: () => navigation.navigate('ChallengeForm', { kind: 'head_to_head' }),
    },
  ];
  return (
    <IconButton
      icon={PlusIcon}
      variant="plain"
      label="New challenge"
      onPress={() => dialogs.showMenu({ items })}
    />
  );
}

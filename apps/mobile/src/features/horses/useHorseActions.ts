import { deleteHorse, updateHorse } from '@ride/client/horses/horseWrites';
import type { Horse } from '@ride/core/horses/horse';
import { useAppNavigation } from '../../navigation/routes';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { useAction } from '../../state/queries';
import { useCanActivateHorse } from './useAddHorse';

/** The owner's actions: archive, restore and delete. */
export function useHorseActions(horse: Horse) {
  const navigation = useAppNavigation();
  const { dialogs } = useDependencies();
  const { database } = useAccountServices();
  const canRestore = useCanActivateHorse();
  const setArchived = useAction({
    errorTitle: `Couldn’t update ${horse.name}`,
    run: (isArchived: boolean) => updateHorse(database, horse.id, { isArchived }),
  });
  const deletion = useAction({
    errorTitle: `Couldn’t delete ${horse.name}`,
    run: () => deleteHorse(database, horse.id),
    onSuccess: () => navigation.goBack(),
  });

  const restoreHorse = () => (canRestore ? setArchived.mutate(false) : navigation.navigate('Premium'));

  async function confirmDeletion() {
    const isConfirmed = await dialogs.confirm({
      title: `Delete ${horse.name}?`,
      message:
        'The profile, photo and care log will be lost, and sharing ends. Every ride is kept and shows “Deleted horse”. To keep everything, archive instead.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  function showMenu() {
    dialogs.showMenu({
      title: horse.name,
      items: [
        horse.isArchived
          ? { label: 'Restore horse', onSelect: restoreHorse }
          : { label: 'Archive horse', onSelect: () => setArchived.mutate(true) },
        { label: 'Delete horse', isDestructive: true, onSelect: () => void confirmDeletion() },
      ],
    });
  }

  return { restoreHorse, showMenu };
}

import type { LockableHorse } from '@ride/client/horses/activeHorse';
import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { useHorseActions } from './useHorseActions';

/** Explains why an archived or locked horse cannot be changed. */
export function HorseStatusBanner({ horse }: { horse: LockableHorse }) {
  const navigation = useAppNavigation();
  const { restoreHorse } = useHorseActions(horse);
  if (horse.isArchived) {
    return (
      <Banner
        tone="neutral"
        icon={ArchiveIcon}
        title="Archived"
        message="No new rides, plans or reminders. The history is kept."
        action={horse.roles.includes('owner') ? { label: 'Restore', onPress: restoreHorse } : undefined}
      />
    );
  }
  if (!horse.isLocked) return null;
  return (
    <Banner
      icon={LockSimpleIcon}
      title="Read-only"
      message="On the free plan, only your active horse can be edited or get new rides and care."
      action={{ label: 'Unlock', onPress: () => navigation.navigate('Premium') }}
    />
  );
}

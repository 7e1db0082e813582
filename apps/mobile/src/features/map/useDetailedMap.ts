import { updatePreferences } from '@ride/client/preferences/preferences';
import { useEffect, useState } from 'react';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { useAction } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { useColorScheme } from '../../ui/theme';

/** The rider's choice of map, and the online style while it can be shown. Call it in an observer. */
export function useDetailedMap() {
  const { detailedMap, dialogs, networkMonitor } = useDependencies();
  const { database, syncStore } = useAccountServices();
  const isEnabled = useRider().preferences.isDetailedMapEnabled;
  const colorScheme = useColorScheme();
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => networkMonitor.subscribe(() => setHasFailed(false)), [networkMonitor]);

  const setEnabled = useAction({
    errorTitle: 'Couldn’t change the map',
    run: (isDetailedMapEnabled: boolean) => updatePreferences(database, { isDetailedMapEnabled }),
    onSuccess: () => setHasFailed(false),
  });

  const isShown = isEnabled && syncStore.isOnline && !hasFailed;
  const fallbackNote = isEnabled ? 'Detailed map unavailable' : null;
  return {
    styleUrl: isShown ? detailedMap.styleUrls[colorScheme] : null,
    note: isShown ? detailedMap.attribution : fallbackNote,
    reportError: () => setHasFailed(true),
    showMenu: () =>
      dialogs.showMenu({
        title: isEnabled ? 'You’re using the detailed map' : 'You’re using the simple map',
        message:
          'The detailed map shows roads and bridleways. It needs a connection, and its provider sees which area you view.',
        items: [
          { label: 'Simple map', onSelect: () => setEnabled.mutate(false) },
          { label: 'Detailed map', onSelect: () => setEnabled.mutate(true) },
        ],
      }),
  };
}

import { findHorse } from '@ride/client/horses/horseQueries';
import type { SessionScope } from '@ride/client/sessions/sessionScope';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { useAction } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import type { RecapDescription } from './describeRecap';
import { renderRecapImage } from './renderRecapImage';

/** Every share replaces this one file. */
const RECAP_FILE_NAME = 'Monthly recap.png';

export function useShareRecap(scope: SessionScope) {
  const { fileStorage, shareFile, getFontUri } = useDependencies();
  const { database } = useAccountServices();
  const { account, formatter } = useRider();
  return useAction({
    errorTitle: 'Couldn’t share this recap',
    async run({ monthStart, description }: { monthStart: string; description: RecapDescription }) {
      const horse = scope.type === 'horse' ? await findHorse(database, scope.horseId) : null;
      const content = {
        title: formatter.formatDate(monthStart, 'monthAndYear'),
        name: horse?.name ?? account.displayName ?? '',
        description,
      };
      const file = { accountId: account.id, fileName: RECAP_FILE_NAME };
      await fileStorage.writeBase64(file, await renderRecapImage(content, getFontUri));
      await shareFile(file);
    },
  });
}

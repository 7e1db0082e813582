import { getGpxFileName, writeGpx } from '@ride/activity-files/writeGpx';
import { loadTrack } from '@ride/client/sessions/loadTrack';
import type { Session } from '@ride/core/sessions/session';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { useAction } from '../../state/queries';
import { useRider } from '../../state/RiderContext';

// Hermes provides btoa, which React Native's types do not declare.
declare function btoa(asciiText: string): string;

/** `mutate(session)` opens the share sheet with the route as GPX. It works offline once the track is on this phone. */
export function useShareSessionGpx() {
  const { dialogs, fileStorage, shareFile } = useDependencies();
  const { database, apiClient } = useAccountServices();
  const { account } = useRider();
  return useAction({
    errorTitle: 'Couldn’t export the route',
    errorMessages: { track_not_stored: 'The phone that recorded this route hasn’t uploaded it yet.' },
    async run(session: Session) {
      const gpx = writeGpx(session, await loadTrack(database, apiClient, session));
      if (gpx === null) {
        await dialogs.showAlert({
          title: 'No route to export',
          message: 'This session has no GPS positions.',
        });
        return;
      }
      const file = { accountId: account.id, fileName: getGpxFileName(session) };
      await fileStorage.writeBase64(file, btoa(gpx));
      await shareFile(file).finally(() => fileStorage.deleteFile(file));
    },
  });
}

import { updatePreferences } from '@ride/client/preferences/preferences';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { useAccountServices } from '../../state/AccountServices';
import { useAction } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { useRecordingStore } from '../recording/RecordingContext';
import { useSignedInAccount } from './accountContexts';

/** Copies the account's default ride visibility to the local preference, which new sessions read. */
function useRidePrivacyCopy(): void {
  const { database } = useAccountServices();
  const { account, preferences } = useRider();
  const { mutate: savePreference } = useAction({
    errorTitle: 'Couldn’t apply your Private rides setting',
    run: (areNewRidesPrivate: boolean) => updatePreferences(database, { areNewRidesPrivate }),
  });
  useEffect(() => {
    if (preferences.areNewRidesPrivate !== account.areNewRidesPrivate)
      savePreference(account.areNewRidesPrivate);
  }, [savePreference, preferences.areNewRidesPrivate, account.areNewRidesPrivate]);
}

export const AccountEffects = observer(function AccountEffects() {
  useRidePrivacyCopy();
  const signedInAccount = useSignedInAccount();
  const isRecording = useRecordingStore().setup !== null;

  // Signing out would stop the recorder, so a refused token refresh returns to Sign in only after the ride.
  useEffect(() => {
    if (!isRecording) return;
    signedInAccount.setExpiryDeferred(true);
    return () => signedInAccount.setExpiryDeferred(false);
  }, [signedInAccount, isRecording]);
  return null;
});

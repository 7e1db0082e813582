import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { useRecordingStore } from '../recording/RecordingContext';
import { useSignedInAccount } from './accountContexts';

/** A refused token refresh returns to Sign in only after the ride, because signing out would stop the recorder. */
export const AccountEffects = observer(function AccountEffects() {
  const signedInAccount = useSignedInAccount();
  const isRecording = useRecordingStore().setup !== null;
  useEffect(() => {
    if (!isRecording) return;
    signedInAccount.setExpiryDeferred(true);
    return () => signedInAccount.setExpiryDeferred(false);
  }, [signedInAccount, isRecording]);
  return null;
});

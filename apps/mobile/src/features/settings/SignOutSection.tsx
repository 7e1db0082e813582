import { countQueuedMutations, countUnsyncedSessions } from '@ride/client/sync/syncQueries';
import { formatCount } from '@ride/core/formatting/text';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useAppNavigation } from '../../navigation/routes';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { useAction } from '../../state/queries';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { useSignedInAccount } from '../accounts/accountContexts';
import { useRecordingStore } from '../recording/RecordingContext';
import { SettingIcon } from './SettingIcon';

function describeUnsyncedData(sessionCount: number, mutationCount: number): string {
  if (sessionCount + mutationCount === 0)
    return 'Your rides are backed up, and will be here when you sign in again.';
  const subject =
    sessionCount > 0
      ? formatCount(sessionCount, 'session hasn’t', 'sessions haven’t')
      : 'Your latest changes haven’t';
  return `${subject} uploaded yet. Everything stays on this phone and uploads when you sign in here again, so don’t delete the app before then.`;
}

/** Sign out and Delete account. */
export function SignOutSection() {
  const navigation = useAppNavigation();
  const { dialogs } = useDependencies();
  const { database } = useAccountServices();
  const signedInAccount = useSignedInAccount();
  const recordingStore = useRecordingStore();
  const signOut = useAction({
    errorTitle: 'Couldn’t sign out',
    async run() {
      const isConfirmed = await dialogs.confirm({
        title: 'Sign out?',
        message: describeUnsyncedData(
          await countUnsyncedSessions(database),
          await countQueuedMutations(database),
        ),
        confirmLabel: 'Sign out',
        isDestructive: true,
      });
      if (isConfirmed) await signedInAccount.signOut();
    },
  });

  function runUnlessRecording(action: () => void) {
    if (recordingStore.setup === null) action();
    else
      void dialogs.showAlert({
        title: 'You’re still recording',
        message: 'Save or discard your session first.',
      });
  }

  return (
    <Card variant="list">
      <ListRow
        leading={<SettingIcon icon={SignOutIcon} tone="danger" />}
        title="Sign out"
        isDestructive
        onPress={() => runUnlessRecording(() => signOut.mutate())}
      />
      <ListRow
        leading={<SettingIcon icon={TrashIcon} tone="danger" />}
        title="Delete account"
        isDestructive
        onPress={() => runUnlessRecording(() => navigation.navigate('DeleteAccount'))}
      />
    </Card>
  );
}

import { Stack } from '../../navigation/routes';
import { ShareInvitationScreen } from './ShareInvitationScreen';
import { SharingScreen } from './SharingScreen';

export const sharingScreens = (
  <>
    <Stack.Screen name="Sharing" component={SharingScreen} />
    <Stack.Screen name="ShareInvitation" component={ShareInvitationScreen} options={{ title: 'Invite' }} />
  </>
);

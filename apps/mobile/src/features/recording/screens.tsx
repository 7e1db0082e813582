import { Stack } from '../../navigation/routes';
import { LocationShareScreen } from '../location-share/LocationShareScreen';
import { LiveRecordingScreen } from './live/LiveRecordingScreen';
import { SaveRecordingScreen } from './save/SaveRecordingScreen';
import { RecordSetupScreen } from './setup/RecordSetupScreen';

export const recordingScreens = (
  <>
    <Stack.Screen name="RecordSetup" component={RecordSetupScreen} options={{ title: 'Record' }} />
    <Stack.Screen
      name="LiveRecording"
      component={LiveRecordingScreen}
      // The back gesture would compete with the sliders, and a pocket could trigger it.
      options={{
        title: 'Recording',
        headerShown: false,
        gestureEnabled: false,
        animation: 'slide_from_bottom',
      }}
    />
    <Stack.Screen name="SaveRecording" component={SaveRecordingScreen} options={{ title: 'Finished' }} />
    <Stack.Screen name="LocationShare" component={LocationShareScreen} options={{ title: 'Live link' }} />
  </>
);

import { observer } from 'mobx-react-lite';
import { useEffect, useLayoutEffect } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { HeaderButton } from '../../../ui/Button';
import { useRecordingStore } from '../RecordingContext';
import { useRecordingCommand } from '../useRecordingCommand';
import { SaveRecordingForm } from './SaveRecordingForm';

/** Reopens a recording that was finished by mistake. */
function ResumeButton() {
  const store = useRecordingStore();
  const runCommand = useRecordingCommand();
  return <HeaderButton label="Resume" onPress={() => runCommand(() => store.resume())} />;
}

export const SaveRecordingScreen = observer(function SaveRecordingScreen({
  navigation,
}: ScreenProps<'SaveRecording'>) {
  const { setup, result, isActive, recorder } = useRecordingStore();
  const canResume = recorder?.canContinue() ?? false;

  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: canResume ? () => <ResumeButton /> : undefined });
  }, [navigation, canResume]);

  useEffect(() => {
    if (isActive) navigation.replace('LiveRecording');
  }, [isActive, navigation]);

  return setup && result ? <SaveRecordingForm setup={setup} result={result} /> : null;
});

import { observer } from 'mobx-react-lite';
import { useEffect, useLayoutEffect } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { useDependencies } from '../../../platform/AppDependencies';
import { Button } from '../../../ui/Button';
import { useRecordingStore } from '../RecordingContext';
import { useRecordingCommand } from '../useRecordingCommand';
import { SaveRecordingForm } from './SaveRecordingForm';

/** Reopens a recording that was finished by mistake. */
function ResumeButton() {
  const { dialogs } = useDependencies();
  const store = useRecordingStore();
  const runCommand = useRecordingCommand();

  async function confirmResume() {
    const isConfirmed = await dialogs.confirm({
      title: 'Carry on recording?',
      message: 'Any live link or watch workout ended when you finished, and won’t restart by itself.',
      confirmLabel: 'Carry on',
    });
    if (isConfirmed) runCommand(() => store.resume());
  }

  return <Button label="Resume" variant="plain" size="compact" onPress={() => void confirmResume()} />;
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

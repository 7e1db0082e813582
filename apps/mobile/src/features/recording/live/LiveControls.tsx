import { observer } from 'mobx-react-lite';
import { CaretDoubleRightIcon } from 'phosphor-react-native/src/icons/CaretDoubleRight';
import { FlagCheckeredIcon } from 'phosphor-react-native/src/icons/FlagCheckered';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/layout';
import { useRecordingStore } from '../RecordingContext';
import { useRecordingCommand } from '../useRecordingCommand';
import { ConfirmSlider } from './ConfirmSlider';

/** After an accidental press of Finish, the buttons return by themselves. */
const FINISH_CONFIRMATION_TIMEOUT_MS = 20_000;

export const LiveControls = observer(function LiveControls() {
  const store = useRecordingStore();
  const runCommand = useRecordingCommand();
  const [isConfirmingFinish, setIsConfirmingFinish] = useState(false);

  useEffect(() => {
    if (!isConfirmingFinish) return undefined;
    const timeout = setTimeout(() => setIsConfirmingFinish(false), FINISH_CONFIRMATION_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isConfirmingFinish]);

  if (isConfirmingFinish) {
    return (
      <Row gap="md">
        <ConfirmSlider
          label="Slide to finish"
          icon={CaretDoubleRightIcon}
          onConfirm={() => runCommand(() => store.finish(), 'success')}
        />
        <IconButton icon={XIcon} label="Keep going" onPress={() => setIsConfirmingFinish(false)} />
      </Row>
    );
  }

  const isPaused = store.status === 'paused';
  const playbackIcon = isPaused ? PlayIcon : PauseIcon;
  return (
    <Row gap="md" align="stretch">
      <Button
        label={isPaused ? 'Resume' : 'Pause'}
        icon={playbackIcon}
        size="riding"
        onPress={() => runCommand(() => (isPaused ? store.resume() : store.pause()))}
        style={styles.mainButton}
      />
      <Button
        label="Finish"
        icon={FlagCheckeredIcon}
        variant="secondary"
        size="riding"
        onPress={() => setIsConfirmingFinish(true)}
        style={styles.finishButton}
      />
    </Row>
  );
});

const styles = StyleSheet.create({ mainButton: { flexGrow: 4 }, finishButton: { flexGrow: 1 } });

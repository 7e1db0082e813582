import { observer } from 'mobx-react-lite';
import { LockKeyOpenIcon } from 'phosphor-react-native/src/icons/LockKeyOpen';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '../../../navigation/routes';
import { useDependencies } from '../../../platform/AppDependencies';
import { Row } from '../../../ui/layout';
import { useBottomPadding } from '../../../ui/screens';
import { createThemedStyles } from '../../../ui/theme';
import { radius, spacing } from '../../../ui/tokens';
import { useRecordingStore } from '../RecordingContext';
import { ConfirmSlider } from './ConfirmSlider';
import { LiveControls } from './LiveControls';
import { LiveFigures } from './LiveFigures';
import { LivePane } from './LivePane';
import { LiveTopBar, type LivePaneName } from './LiveTopBar';

export const LiveRecordingScreen = observer(function LiveRecordingScreen({
  navigation,
}: ScreenProps<'LiveRecording'>) {
  const { sensorRecorder, triggerHaptic } = useDependencies();
  const { status, setup, sensorAccess } = useRecordingStore();
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const [paneName, setPaneName] = useState<LivePaneName>('map');
  const [isLocked, setIsLocked] = useState(false);

  // The watch and the 48-hour limit also finish a recording.
  useEffect(() => {
    if (status === 'finished') navigation.replace('SaveRecording');
  }, [status, navigation]);

  // Without location updates, iOS suspends the app when the screen turns off.
  const shouldKeepAwake = isLocked || paneName === 'plan' || sensorAccess?.isLocationEnabled === false;
  useEffect(() => {
    sensorRecorder.setKeepAwake(shouldKeepAwake);
    return () => sensorRecorder.setKeepAwake(false);
  }, [sensorRecorder, shouldKeepAwake]);

  function changeLock(shouldLock: boolean) {
    triggerHaptic('selection');
    setIsLocked(shouldLock);
  }

  if (!setup) return null;
  return (
    <View style={styles.screen}>
      <LivePane
        setup={setup}
        guide={paneName === 'plan' ? setup.planGuide : null}
        isLocked={isLocked}
        topBar={
          <LiveTopBar
            paneName={setup.planGuide && paneName}
            onPaneChange={setPaneName}
            isLocked={isLocked}
            onLock={() => changeLock(true)}
          />
        }
      />
      <View style={[styles.sheet, { paddingBottom }]}>
        <LiveFigures setup={setup} />
        {isLocked ? (
          <Row>
            <ConfirmSlider
              label="Slide to unlock"
              icon={LockKeyOpenIcon}
              onConfirm={() => changeLock(false)}
            />
          </Row>
        ) : (
          <LiveControls />
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  sheet: {
    gap: spacing.screen,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));

import { useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { LockKeyOpenIcon } from 'phosphor-react-native/src/icons/LockKeyOpen';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import type { ScreenProps } from '../../../navigation/routes';
import { useDependencies } from '../../../platform/AppDependencies';
import { useKeepAwake } from '../../../platform/useKeepAwake';
import { Row } from '../../../ui/layout';
import { useBottomPadding } from '../../../ui/screens';
import { createThemedStyles } from '../../../ui/theme';
import { radius, spacing } from '../../../ui/tokens';
import { useRecordingStore } from '../RecordingContext';
import { ConfirmSlider } from './ConfirmSlider';
import { FailedPane } from './FailedPane';
import { LiveControls } from './LiveControls';
import { LiveFigures } from './LiveFigures';
import { LivePane } from './LivePane';
import { LiveTopBar, type LivePaneName } from './LiveTopBar';

export const LiveRecordingScreen = observer(function LiveRecordingScreen({
  navigation,
}: ScreenProps<'LiveRecording'>) {
  const { triggerHaptic } = useDependencies();
  const store = useRecordingStore();
  const { status, setup } = store;
  const isFocused = useIsFocused();
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const hasMap = setup?.kind !== 'strength';
  const [paneName, setPaneName] = useState<LivePaneName>(hasMap ? 'map' : 'plan');
  const [isLocked, setIsLocked] = useState(false);

  // The watch and the 48-hour limit also finish a recording. `replace` acts on the focused screen,
  // and the Save screen has a Discard button that a pocket must not reach.
  const shouldOpenSave = status === 'finished' && isFocused && !isLocked;
  useEffect(() => {
    if (shouldOpenSave) navigation.replace('SaveRecording');
  }, [shouldOpenSave, navigation]);

  useKeepAwake(store.isActive && (isLocked || paneName === 'plan'));

  function changeLock(shouldLock: boolean) {
    triggerHaptic('selection');
    setIsLocked(shouldLock);
  }

  if (!setup) return null;
  const topBar = (
    <LiveTopBar
      paneName={setup.planGuide && hasMap ? paneName : null}
      onPaneChange={setPaneName}
      isLocked={isLocked}
      onLock={() => changeLock(true)}
    />
  );
  return (
    <View style={styles.screen}>
      <ErrorBoundary fallback={<FailedPane topBar={topBar} />} resetKeys={[paneName]}>
        <LivePane
          kind={setup.kind}
          guide={paneName === 'plan' ? setup.planGuide : null}
          isLocked={isLocked}
          topBar={topBar}
        />
      </ErrorBoundary>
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

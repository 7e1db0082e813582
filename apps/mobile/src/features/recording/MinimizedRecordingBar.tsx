import { useIsFocused } from '@react-navigation/native';
import type { RecordingSetup } from '@ride/client/recording/RecordingSetup';
import { formatQuantity } from '@ride/core/formatting/Formatter';
import { formatDuration, joinDetails } from '@ride/core/formatting/text';
import { GAIT_LABELS } from '@ride/core/sessions/gait';
import { observer } from 'mobx-react-lite';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { useRider } from '../../state/RiderContext';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { SESSION_KIND_ICONS } from '../../ui/sessionKindIcons';
import { Text } from '../../ui/Text';
import { createThemedStyles, useIsLargeText } from '../../ui/theme';
import { sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useRecordingStore } from './RecordingContext';
import type { RecordingStatus } from './RecordingStore';
import { SESSION_NOUNS } from './recordingText';
import { useOpenRecording } from './useOpenRecording';
import { useRecordingSubject } from './useRecordingSubject';

const STATUS_LABELS: Partial<Record<RecordingStatus, string>> = {
  paused: 'Paused',
  finished: 'Not saved yet',
};

const RecordingBar = observer(function RecordingBar({ setup }: { setup: RecordingSetup }) {
  const { status, figures, hasStorageError } = useRecordingStore();
  const { formatter } = useRider();
  const openRecording = useOpenRecording();
  const subject = useRecordingSubject(setup);
  const isLargeText = useIsLargeText();
  const styles = useStyles();
  const statusLabel = hasStorageError ? 'Storage is full' : (STATUS_LABELS[status] ?? 'Recording');
  return (
    <Touchable
      accessibilityHint={`Returns to your ${SESSION_NOUNS[setup.kind]}`}
      onPress={() => openRecording()}
      style={styles.bar}
    >
      <Icon source={SESSION_KIND_ICONS[setup.kind]} color="heroAccent" size={28} />
      <Column fill>
        <Text variant="label" color="onHero" numberOfLines={1}>
          {statusLabel}
        </Text>
        {!isLargeText && (
          <Text variant="caption" color="onHeroSecondary" numberOfLines={1} isTabular>
            {joinDetails([
              figures.distanceM > 0 && formatQuantity(formatter.formatDistance(figures.distanceM, 2)),
              status === 'recording' && figures.gait && GAIT_LABELS[figures.gait],
              subject,
            ])}
          </Text>
        )}
      </Column>
      <Text variant="figureSmall" color="onHero" isTabular>
        {formatDuration(figures.elapsedSec)}
      </Text>
      <Icon source={CaretUpIcon} color="onHeroSecondary" size={sizes.smallIcon} weight="bold" />
    </Touchable>
  );
});

/** Stays above the tabs until the recording is saved or discarded. */
export const MinimizedRecordingBar = observer(function MinimizedRecordingBar() {
  const { setup } = useRecordingStore();
  // Below another screen it would render every second unseen.
  const isVisible = useIsFocused();
  return setup && isVisible ? <RecordingBar setup={setup} /> : null;
});

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    // The Record button rises into this padding.
    paddingBottom: spacing.xl + spacing.xs,
    borderTopLeftRadius: spacing.screen,
    borderTopRightRadius: spacing.screen,
    backgroundColor: colors.heroBackground,
  },
}));

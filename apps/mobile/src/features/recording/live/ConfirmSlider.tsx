import { useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { Icon, type IconSource } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createThemedStyles, useIsLargeText } from '../../../ui/theme';
import { radius, sizes, spacing } from '../../../ui/tokens';

const TRACK_PADDING = spacing.xs;
const THUMB_SIZE = sizes.ridingButton - 2 * TRACK_PADDING;
const CONFIRM_TRAVEL_SHARE = 0.85;

interface ConfirmSliderProps {
  label: string;
  icon: IconSource;
  onConfirm: () => void;
}

/** Confirms only after a drag across nearly its whole width, which a pocket cannot make. VoiceOver double-taps it. */
export function ConfirmSlider({ label, icon, onConfirm }: ConfirmSliderProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [maxTravel, setMaxTravel] = useState(0);
  const [drag, setDrag] = useState<{ startX: number; currentX: number } | null>(null);
  const travel = drag ? Math.min(maxTravel, Math.max(0, drag.currentX - drag.startX)) : 0;

  function endDrag({ nativeEvent }: GestureResponderEvent) {
    setDrag(null);
    if (drag && nativeEvent.pageX - drag.startX > maxTravel * CONFIRM_TRAVEL_SHARE) onConfirm();
  }

  return (
    <View
      accessible
      role="button"
      aria-label={label}
      onAccessibilityTap={onConfirm}
      onLayout={({ nativeEvent }) => setMaxTravel(nativeEvent.layout.width - sizes.ridingButton)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) =>
        setDrag({ startX: nativeEvent.pageX, currentX: nativeEvent.pageX })
      }
      onResponderMove={({ nativeEvent }) => setDrag(drag && { ...drag, currentX: nativeEvent.pageX })}
      onResponderRelease={endDrag}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={() => setDrag(null)}
      style={styles.track}
    >
      <Text
        variant={isLargeText ? 'figureSmall' : 'headline'}
        color="primary"
        align="center"
        selectable={false}
        style={styles.label}
      >
        {label}
      </Text>
      <View style={[styles.thumb, { width: THUMB_SIZE + travel }]}>
        <Icon source={icon} color="onPrimary" weight="bold" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flex: 1,
    minHeight: sizes.ridingButton,
    justifyContent: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.primaryContainer,
  },
  label: { paddingLeft: sizes.ridingButton, paddingRight: spacing.sm },
  thumb: {
    position: 'absolute',
    top: TRACK_PADDING,
    bottom: TRACK_PADDING,
    left: TRACK_PADDING,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: (THUMB_SIZE - sizes.icon) / 2,
    borderRadius: radius.md,
    backgroundColor: colors.primary,
  },
}));

import { observer } from 'mobx-react-lite';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { IconButton } from '../../ui/IconButton';
import { createThemedStyles } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { useRecordingStore } from '../recording/RecordingContext';
import { useLocationShareStore } from './LocationShareProvider';

const DELIVERY_LABELS = {
  pending: 'Live link, not active yet',
  delivered: 'Live link, on',
  interrupted: 'Live link, not updating',
};

/** Opens the live link's screen. Its dot is green while updates arrive and amber while they do not. */
export const LocationShareButton = observer(function LocationShareButton() {
  const navigation = useAppNavigation();
  const styles = useStyles();
  const { shareId, delivery } = useLocationShareStore().state;
  const { sensorAccess } = useRecordingStore();
  if (!shareId && !sensorAccess?.isLocationEnabled) return null;
  return (
    <View>
      <IconButton
        icon={BroadcastIcon}
        label={shareId ? DELIVERY_LABELS[delivery] : 'Live link'}
        onPress={() => navigation.navigate('LocationShare')}
      />
      {shareId !== null && <View style={[styles.dot, delivery !== 'delivered' && styles.warningDot]} />}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  dot: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 14,
    height: 14,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
  warningDot: { backgroundColor: colors.accent },
}));

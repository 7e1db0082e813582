import { computeScaleBar } from '@ride/core/map/mapScale';
import type { MapCamera } from '@ride/core/map/mercator';
import { View } from 'react-native';
import { useRider } from '../../state/RiderContext';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';

export function ScaleBar({ camera }: { camera: MapCamera }) {
  const styles = useStyles();
  const { formatter } = useRider();
  const { length, unit, width } = computeScaleBar(camera, formatter.unitSystem);
  return (
    <View aria-hidden>
      <Text variant="axis" color="textSecondary">
        {formatter.formatNumber(length)} {unit}
      </Text>
      <View style={[styles.bar, { width }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.textSecondary },
}));

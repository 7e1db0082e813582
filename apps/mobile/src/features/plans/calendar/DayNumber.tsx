import type { ColorName } from '@ride/core/design/colors';
import { useContext } from 'react';
import { View } from 'react-native';
import { useRider } from '../../../state/RiderContext';
import { Text } from '../../../ui/Text';
import { createThemedStyles, FontScaleContext } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';

/** Seven discs share the screen's width, so their digits cannot grow further. */
const MAX_FONT_SCALE = 1.3;

interface DayNumberProps {
  date: string;
  isSelected?: boolean;
  isDimmed?: boolean;
}

export function DayNumber({ date, isSelected = false, isDimmed = false }: DayNumberProps) {
  const styles = useStyles();
  const fontScale = useContext(FontScaleContext);
  const isToday = date === useRider().today;
  const unselectedColor: ColorName = isDimmed ? 'textSecondary' : 'text';
  return (
    <View style={[styles.disc, isToday && styles.today, isSelected && styles.selected]}>
      <FontScaleContext value={Math.min(fontScale, MAX_FONT_SCALE)}>
        <Text
          variant={isSelected || isToday ? 'label' : 'detail'}
          color={isSelected ? 'onPrimary' : unselectedColor}
          isTabular
        >
          {Number(date.slice('YYYY-MM-'.length))}
        </Text>
      </FontScaleContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: { width: 33, height: 33, borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
  today: { backgroundColor: colors.primaryContainer },
  selected: { backgroundColor: colors.primary },
}));

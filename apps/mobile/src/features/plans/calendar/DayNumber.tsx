import { View } from 'react-native';
import { useRider } from '../../../state/RiderContext';
import { FontScaleLimit } from '../../../ui/FontScaleLimit';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';

/** Seven discs share the screen's width, so their digits cannot grow further. */
export const MAX_CALENDAR_FONT_SCALE = 1.3;

interface DayNumberProps {
  date: string;
  isSelected?: boolean;
  isDimmed?: boolean;
}

export function DayNumber({ date, isSelected = false, isDimmed = false }: DayNumberProps) {
  const styles = useStyles();
  const isToday = date === useRider().today;
  const unselectedColor = isDimmed ? 'textSecondary' : 'text';
  const regularVariant = isDimmed ? 'caption' : 'detail';
  return (
    <View style={[styles.disc, isToday && styles.today, isSelected && styles.selected]}>
      <FontScaleLimit maxScale={MAX_CALENDAR_FONT_SCALE}>
        <Text
          variant={isSelected || isToday ? 'label' : regularVariant}
          color={isSelected ? 'onPrimary' : unselectedColor}
          isTabular
        >
          {Number(date.slice('YYYY-MM-'.length))}
        </Text>
      </FontScaleLimit>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: { width: 33, height: 33, borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
  today: { backgroundColor: colors.primaryContainer },
  selected: { backgroundColor: colors.primary },
}));

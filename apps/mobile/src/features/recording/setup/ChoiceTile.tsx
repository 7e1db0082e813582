import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { radius, sizes, spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';

export const TILE_PICTURE_SIZE = 68;
const MAX_TEXT_WIDTH = 220;

interface ChoiceTileProps {
  title: string;
  subtitle: string;
  picture: ReactNode;
  isSelected: boolean;
  isLocked?: boolean;
  onPress: () => void;
  /** Gives the width. */
  style: StyleProp<ViewStyle>;
}

/** A radio button that is large enough for a gloved thumb. */
export function ChoiceTile({
  title,
  subtitle,
  picture,
  isSelected,
  isLocked,
  onPress,
  style,
}: ChoiceTileProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={`${title}, ${subtitle}`}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.tile, isSelected && styles.selected, style]}
    >
      <View style={[styles.picture, isLocked && styles.lockedPicture]}>{picture}</View>
      <Text variant="title" align="center" numberOfLines={2} style={styles.text}>
        {title}
      </Text>
      <Text variant="caption" color="textSecondary" align="center" style={styles.text}>
        {subtitle}
      </Text>
      {isLocked && (
        <View style={styles.lock}>
          <Icon source={LockSimpleIcon} color="textSecondary" size={sizes.smallIcon} weight="fill" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
  picture: { marginBottom: spacing.sm },
  lockedPicture: { opacity: 0.4 },
  text: { maxWidth: MAX_TEXT_WIDTH },
  lock: { position: 'absolute', top: spacing.md, right: spacing.md },
}));

import type { ColorName } from '@ride/core/design/colors';
import { Icon, type IconSource } from './Icon';
import { createThemedStyles } from './theme';
import { radius, sizes } from './tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconSource;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'raised' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'raised', color, isDisabled }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant === 'raised' && styles.raised]}
    >
      <Icon source={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { backgroundColor: colors.surface, boxShadow: '0 1px 4px #14211B24' },
}));

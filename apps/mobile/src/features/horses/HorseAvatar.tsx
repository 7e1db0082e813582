import type { Horse } from '@ride/core/horses/horse';
import { StyleSheet, View } from 'react-native';
import { HorseGlyph, Icon } from '../../ui/Icon';
import { useColors } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { getCoatColor } from './coatColors';

interface HorseAvatarProps {
  /** Null for a deleted horse and for a ride without one. */
  horse: Pick<Horse, 'id' | 'photoId'> | null;
  size?: number;
}

export function HorseAvatar({ horse, size = 40 }: HorseAvatarProps) {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: horse ? getCoatColor(horse.id) : colors.halt },
      ]}
    >
      <Icon source={HorseGlyph} color="onHero" size={Math.round(size * 0.64)} />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radius.full, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

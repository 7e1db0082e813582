import type { Horse } from '@ride/core/horses/horse';
import { Image, StyleSheet, View } from 'react-native';
import { HorseGlyph, Icon } from '../../ui/Icon';
import { useColors } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { getCoatColor } from './coatColors';
import { useHorsePhotoUri } from './useHorsePhotoUri';

interface HorseAvatarProps {
  /** Null for a deleted horse and for a ride without one. */
  horse: Pick<Horse, 'id' | 'photoId'> | null;
  size?: number;
  /** Shown instead of the horse's stored photo. */
  previewUri?: string;
}

export function HorseAvatar({ horse, size = 40, previewUri }: HorseAvatarProps) {
  const colors = useColors();
  const storedUri = useHorsePhotoUri(horse);
  const uri = previewUri ?? storedUri;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: horse ? getCoatColor(horse.id) : colors.halt },
      ]}
    >
      {uri === null ? (
        <Icon source={HorseGlyph} color="onHero" size={Math.round(size * 0.64)} />
      ) : (
        <Image source={{ uri }} style={{ width: size, height: size }} accessibilityIgnoresInvertColors />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radius.full, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

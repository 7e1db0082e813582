import type { HorseWithRoles } from '@ride/client/horses/horseQueries';
import { joinDetails } from '@ride/core/formatting/text';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useRider } from '../../state/RiderContext';
import { HorseGlyph, Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { getCoatColor } from './coatColors';
import { describeHorse, describeSharedRoles, hasLongName } from './horseText';
import { useHorsePhotoUri } from './useHorsePhotoUri';

const HEIGHT_WITHOUT_PHOTO = 230;
const HEIGHT_WITH_PHOTO = 300;
const NAVIGATION_BAR_CLEARANCE = 64;
const OVERSCROLL_HEIGHT = 1000;

/** Darkens the top for the navigation bar and the bottom for the name, so that white text reads on any photo. */
function Scrim({ hasPhoto }: { hasPhoto: boolean }) {
  const gradientId = hasPhoto ? 'photoScrim' : 'coatScrim';
  return (
    <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor="black" stopOpacity={hasPhoto ? 0.55 : 0} />
          <Stop offset={0.4} stopColor="black" stopOpacity={hasPhoto ? 0 : 0.14} />
          <Stop offset={0.7} stopColor="black" stopOpacity={hasPhoto ? 0.5 : 0.27} />
          <Stop offset={1} stopColor="black" stopOpacity={hasPhoto ? 0.8 : 0.4} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/** Runs from edge to edge and under the navigation bar, inside a parent that has the screen margin. */
export function HorseHero({ horse }: { horse: HorseWithRoles }) {
  const styles = useStyles();
  const { today } = useRider();
  const { top } = useSafeAreaInsets();
  const photoUri = useHorsePhotoUri(horse);
  const backgroundColor = getCoatColor(horse.id);
  const description = joinDetails([describeHorse(horse, today), describeSharedRoles(horse)]);
  const minHeight = top + (horse.photoId === null ? HEIGHT_WITHOUT_PHOTO : HEIGHT_WITH_PHOTO);
  return (
    <View style={[styles.hero, { backgroundColor, minHeight, paddingTop: top + NAVIGATION_BAR_CLEARANCE }]}>
      <View style={[styles.overscroll, { backgroundColor }]} />
      {photoUri === null ? (
        <View style={styles.watermark}>
          <Icon source={HorseGlyph} color="onHero" size={176} />
        </View>
      ) : (
        <Image
          source={{ uri: photoUri }}
          alt={`Photo of ${horse.name}`}
          style={StyleSheet.absoluteFill}
          accessibilityIgnoresInvertColors
        />
      )}
      <Scrim hasPhoto={photoUri !== null} />
      <View style={styles.caption}>
        <Text variant={hasLongName(horse) ? 'title' : 'hero'} color="onHero" role="heading">
          {horse.name}
        </Text>
        {description !== '' && (
          <Text variant="detail" color="onHero">
            {description}
          </Text>
        )}
      </View>
      <View style={styles.sheetEdge} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: { marginHorizontal: -spacing.screen, marginBottom: -spacing.xl, justifyContent: 'flex-end' },
  overscroll: { position: 'absolute', left: 0, right: 0, top: -OVERSCROLL_HEIGHT, height: OVERSCROLL_HEIGHT },
  watermark: { position: 'absolute', right: spacing.md, bottom: spacing.xs, opacity: 0.2 },
  caption: { gap: spacing.xs, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  sheetEdge: {
    height: spacing.xxl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
}));

import type { HorseWithRoles } from '@ride/client/horses/horseQueries';
import { joinDetails } from '@ride/core/formatting/text';
import { useId } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useRider } from '../../state/RiderContext';
import { HorseGlyph, Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { getCoatColor } from './coatColors';
import { describeHorse, hasLongName } from './horseText';
import { useHorsePhotoUri } from './useHorsePhotoUri';
import { useOwnerLabel } from './useOwnerLabel';

const HEIGHT_WITHOUT_PHOTO = 230;
const HEIGHT_WITH_PHOTO = 300;
const NAVIGATION_BAR_CLEARANCE = 64;
const OVERSCROLL_HEIGHT = 1000;

/** A scrim's opacity at its top, at a third of its height, and at its bottom. White text reads on any photo. */
const SCRIM_OPACITIES = {
  coat: [0, 0.13, 0.4],
  photoTop: [0.6, 0.15, 0],
  photoCaption: [0, 0.5, 0.75],
} as const;

function Scrim({ variant }: { variant: keyof typeof SCRIM_OPACITIES }) {
  const [topOpacity, middleOpacity, bottomOpacity] = SCRIM_OPACITIES[variant];
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor="black" stopOpacity={topOpacity} />
            <Stop offset={1 / 3} stopColor="black" stopOpacity={middleOpacity} />
            <Stop offset={1} stopColor="black" stopOpacity={bottomOpacity} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** Runs from edge to edge and under the navigation bar, inside a parent that has the screen margin. */
export function HorseHero({ horse }: { horse: HorseWithRoles }) {
  const styles = useStyles();
  const { today } = useRider();
  const { top } = useSafeAreaInsets();
  const photoUri = useHorsePhotoUri(horse);
  const ownerLabel = useOwnerLabel(horse.id);
  const backgroundColor = getCoatColor(horse.id);
  const description = joinDetails([describeHorse(horse, today), ownerLabel]);
  const minHeight = top + (horse.photoId === null ? HEIGHT_WITHOUT_PHOTO : HEIGHT_WITH_PHOTO);
  return (
    <View style={[styles.hero, { backgroundColor, minHeight, paddingTop: top }]}>
      <View style={[styles.overscroll, { backgroundColor }]} />
      {photoUri === null ? (
        <View style={styles.watermark}>
          <Icon source={HorseGlyph} color="onHero" size={176} />
        </View>
      ) : (
        <Image
          source={{ uri: photoUri }}
          accessible
          aria-label={`Photo of ${horse.name}`}
          style={StyleSheet.absoluteFill}
          accessibilityIgnoresInvertColors
        />
      )}
      <Scrim variant={photoUri === null ? 'coat' : 'photoTop'} />
      <View>
        {photoUri !== null && <Scrim variant="photoCaption" />}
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
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: { marginHorizontal: -spacing.screen, marginBottom: -spacing.xl, justifyContent: 'flex-end' },
  overscroll: { position: 'absolute', left: 0, right: 0, top: -OVERSCROLL_HEIGHT, height: OVERSCROLL_HEIGHT },
  watermark: { position: 'absolute', right: spacing.md, bottom: spacing.xs, opacity: 0.2 },
  caption: {
    gap: spacing.xs,
    paddingTop: NAVIGATION_BAR_CLEARANCE,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.lg,
  },
  sheetEdge: {
    height: spacing.xxl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
}));

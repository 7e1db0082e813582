import { DARK_COLORS } from '@ride/core/design/colors';
import { GLYPH_PATHS } from '@ride/core/design/glyphPaths';
import { LANDSCAPE, LANDSCAPE_PALETTES } from '@ride/core/design/landscape';
import {
  Circle,
  drawAsImage,
  Fill,
  Group,
  Path,
  RoundedRect,
  Skia,
  Text,
  type SkFont,
} from '@shopify/react-native-skia';
import { fonts } from '../../ui/tokens';
import type { RecapDescription } from './describeRecap';

// The layout is in the landscape's units. The image is 1080 by 1350 pixels, the usual portrait post.
const IMAGE_SIZE = { width: 1080, height: 1350 };
const SCALE = IMAGE_SIZE.width / LANDSCAPE.width;
const HEIGHT = IMAGE_SIZE.height / SCALE;
const MARGIN = 26;
const CONTENT_WIDTH = LANDSCAPE.width - 2 * MARGIN;
const GAIT_GAP = 2;
const MISSING_GLYPH_ID = 0;
const PALETTE = LANDSCAPE_PALETTES.dusk;
const { onHero, onHeroSecondary, heroAccent } = DARK_COLORS;

interface RecapContent {
  title: string;
  /** The horse's or the rider's. */
  name: string;
  description: RecapDescription;
}

async function loadFonts(getFontUri: (fontName: string) => string) {
  async function loadFont(fontName: string, size: number) {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(await Skia.Data.fromURI(getFontUri(fontName)));
    if (!typeface) throw new Error(`fontName ${fontName} is not a readable typeface`);
    const font = Skia.Font(typeface, size);
    font.setSubpixel(true);
    font.setLinearMetrics(true);
    return font;
  }
  return {
    title: await loadFont(fonts.title, 32),
    figure: await loadFont(fonts.semibold, 28),
    label: await loadFont(fonts.semibold, 12),
    caption: await loadFont(fonts.regular, 11),
  };
}
type RecapFonts = Awaited<ReturnType<typeof loadFonts>>;

function measureWidth(font: SkFont, text: string): number {
  return font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, width) => sum + width, 0);
}

const SILHOUETTE_TRANSFORM = [{ translateX: 164 }, { translateY: 90 }, { scale: 4.4 }];

function Illustration() {
  const { sun, hills } = LANDSCAPE;
  return (
    <Group transform={[{ translateY: HEIGHT - LANDSCAPE.height }]}>
      <Circle {...sun} color={PALETTE.sun} />
      <Path path={hills.back} color={PALETTE.backHill} />
      <Path path={hills.middle} color={PALETTE.middleHill} />
      <Group transform={SILHOUETTE_TRANSFORM}>
        <Path path={GLYPH_PATHS.horseAndRider} color={PALETTE.silhouette} />
      </Group>
      <Path path={hills.front} color={PALETTE.frontHill} />
    </Group>
  );
}

function GaitTotals({ gaits, font }: { gaits: RecapDescription['gaits']; font: SkFont }) {
  const sumDurations = (totals: typeof gaits) =>
    totals.reduce((sum, { durationSec }) => sum + durationSec, 0);
  const widthPerSec = (CONTENT_WIDTH + GAIT_GAP) / sumDurations(gaits);
  return gaits.map(({ gait, durationSec, label }, index) => (
    <Group key={gait} color={DARK_COLORS[gait]}>
      <RoundedRect
        x={sumDurations(gaits.slice(0, index)) * widthPerSec}
        y={0}
        width={Math.max(1, durationSec * widthPerSec - GAIT_GAP)}
        height={8}
        r={3}
      />
      <Circle cx={(index * CONTENT_WIDTH) / 3 + 3.5} cy={20} r={3.5} />
      <Text x={(index * CONTENT_WIDTH) / 3 + 11} y={24} text={label} font={font} color={onHeroSecondary} />
    </Group>
  ));
}

function RecapImage({ title, name, description, recapFonts }: RecapContent & { recapFonts: RecapFonts }) {
  const { title: titleFont, figure: figureFont, label: labelFont, caption: captionFont } = recapFonts;
  // This text has no fallback font, so a name with a missing glyph is left out.
  const isNameDrawable =
    !labelFont.getGlyphIDs(name).includes(MISSING_GLYPH_ID) && measureWidth(labelFont, name) <= CONTENT_WIDTH;
  return (
    <Group transform={[{ scale: SCALE }]}>
      <Fill color={PALETTE.sky} />
      <Illustration />
      <Group transform={[{ translateX: MARGIN }]}>
        {isNameDrawable && <Text y={40} text={name} font={labelFont} color={heroAccent} />}
        <Text y={74} text={title} font={titleFont} color={onHero} />
        {description.figures.map(({ label, value, unit }, index) => (
          <Group
            key={label}
            transform={[{ translate: [(index * CONTENT_WIDTH) / 3, 120] }]}
            color={onHeroSecondary}
          >
            <Text text={value} font={figureFont} color={onHero} />
            <Text x={measureWidth(figureFont, value)} text={` ${unit}`} font={captionFont} />
            <Text y={17} text={label} font={captionFont} />
          </Group>
        ))}
        <Group transform={[{ translateY: 154 }]}>
          <GaitTotals gaits={description.gaits} font={captionFont} />
        </Group>
        <Text y={203} text={description.notes[0] ?? ''} font={captionFont} color={onHero} />
        <Text y={HEIGHT - 20} text="Horse Riding Tracker" font={labelFont} color={onHeroSecondary} />
      </Group>
    </Group>
  );
}

/** Returns a PNG as base64. */
export async function renderRecapImage(
  content: RecapContent,
  getFontUri: (fontName: string) => string,
): Promise<string> {
  const image = await drawAsImage(
    <RecapImage {...content} recapFonts={await loadFonts(getFontUri)} />,
    IMAGE_SIZE,
  );
  if (!image) throw new Error('drawAsImage returned no image for the recap');
  return image.encodeToBase64();
}

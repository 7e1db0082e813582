// Draws the icons, the launch image and the named colors of both Xcode targets from the design tokens.
import { DARK_COLORS, LIGHT_COLORS } from '@ride/core/design/colors';
import { GLYPH_PATHS } from '@ride/core/design/glyphPaths';
import { LANDSCAPE, LANDSCAPE_PALETTES } from '@ride/core/design/landscape';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const PHONE_CATALOG = 'ios/HorseRidingTracker/Images.xcassets';
const WATCH_CATALOG = 'ios/Watch/Images.xcassets';
const ICON_SIZE_PX = 1024;
const LAUNCH_IMAGE_SIZE_PT = 160;
const LAUNCH_IMAGE_SCALES = [2, 3];
/** The square of the landscape that frames the rider. */
const CROP = { x: 138, y: 54, size: 160 };
/** Centered behind the rider, unlike the landscape's sun, so that the silhouette reads at icon size. */
const SUN = { cx: 218, cy: 134, r: 58 };

function renderMotif(sizePx: number, shape: 'square' | 'circle') {
  const { hills, silhouetteTransform } = LANDSCAPE;
  const palette = LANDSCAPE_PALETTES.dusk;
  const cornerRadius = shape === 'circle' ? CROP.size / 2 : 0;
  const frame = `x="${CROP.x}" y="${CROP.y}" width="${CROP.size}" height="${CROP.size}" rx="${cornerRadius}"`;
  const viewBox = `${CROP.x} ${CROP.y} ${CROP.size} ${CROP.size}`;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">
      <clipPath id="frame"><rect ${frame}/></clipPath>
      <g clip-path="url(#frame)">
        <rect ${frame} fill="${palette.sky}"/>
        <circle cx="${SUN.cx}" cy="${SUN.cy}" r="${SUN.r}" fill="${palette.sun}"/>
        <path d="${hills.back}" fill="${palette.backHill}"/>
        <path d="${hills.middle}" fill="${palette.middleHill}"/>
        <path d="${hills.front}" fill="${palette.frontHill}"/>
        <path d="${GLYPH_PATHS.horseAndRider}" transform="${silhouetteTransform}" fill="${palette.silhouette}"/>
      </g>
    </svg>`),
  );
}

async function writeContents(directory: string, contents: object): Promise<void> {
  await mkdir(directory, { recursive: true });
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2);
  await writeFile(path.join(directory, 'Contents.json'), `${json}\n`);
}

async function writeIcon(catalog: string, platform: 'ios' | 'watchos'): Promise<void> {
  const directory = path.join(catalog, 'AppIcon.appiconset');
  const filename = 'AppIcon.png';
  await writeContents(directory, {
    images: [{ filename, idiom: 'universal', platform, size: `${ICON_SIZE_PX}x${ICON_SIZE_PX}` }],
  });
  // The App Store rejects an icon with an alpha channel.
  await renderMotif(ICON_SIZE_PX, 'square').removeAlpha().toFile(path.join(directory, filename));
}

async function writeLaunchImage(): Promise<void> {
  const directory = path.join(PHONE_CATALOG, 'LaunchImage.imageset');
  const getFileName = (scale: number) => `LaunchImage@${scale}x.png`;
  await writeContents(directory, {
    images: LAUNCH_IMAGE_SCALES.map((scale) => ({
      filename: getFileName(scale),
      idiom: 'universal',
      scale: `${scale}x`,
    })),
  });
  for (const scale of LAUNCH_IMAGE_SCALES) {
    await renderMotif(LAUNCH_IMAGE_SIZE_PT * scale, 'circle').toFile(
      path.join(directory, getFileName(scale)),
    );
  }
}

function toColorEntry(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => `0x${hexColor.slice(index, index + 2)}`);
  return {
    idiom: 'universal',
    color: { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } },
  };
}

async function generateAssetCatalogs(): Promise<void> {
  await writeIcon(PHONE_CATALOG, 'ios');
  await writeLaunchImage();
  await writeContents(path.join(PHONE_CATALOG, 'Background.colorset'), {
    colors: [
      toColorEntry(LIGHT_COLORS.background),
      { ...toColorEntry(DARK_COLORS.background), appearances: [{ appearance: 'luminosity', value: 'dark' }] },
    ],
  });

  await writeContents(WATCH_CATALOG, {});
  await writeIcon(WATCH_CATALOG, 'watchos');
  const watchColors = {
    Tint: DARK_COLORS.primary,
    Gold: DARK_COLORS.accent,
    HeartRate: DARK_COLORS.heartRate,
    HeroBackground: DARK_COLORS.heroBackground,
  };
  for (const [name, hexColor] of Object.entries(watchColors)) {
    await writeContents(path.join(WATCH_CATALOG, `${name}.colorset`), { colors: [toColorEntry(hexColor)] });
  }
}

void generateAssetCatalogs();

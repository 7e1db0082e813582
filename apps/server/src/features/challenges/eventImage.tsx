import { getRosetteFontSize, ROSETTE, ROSETTE_COLORS } from '@ride/core/challenges/rosette';
import { createRequire } from 'node:module';
import { renderToStaticMarkup } from 'react-dom/server';
import sharp from 'sharp';
import { FONT_MODULES } from '../../pages/registerPageAssetRoutes';
import { LandscapeImage } from '../../pages/sendPage';

export const EVENT_IMAGE_SIZE = { width: 1200, height: 630 };
const ROSETTE_SCALE = 2;
const ROSETTE_POSITION = { left: 90, top: 70 };
const CAP_HEIGHT_FRACTION = 0.7;

/** Without `distanceText` the face is blank. */
export function EventRosette({ distanceText }: { distanceText?: string }) {
  const { width, height, face, textColor } = ROSETTE;
  return (
    <svg
      className="rosette"
      xmlns="http://www.w3.org/2000/svg"
      viewBox={`0 0 ${width} ${height}`}
      aria-hidden
    >
      <path d={ROSETTE.tailsPath} fill={ROSETTE_COLORS.event.tails} />
      <path d={ROSETTE.pleatsPath} fill={ROSETTE_COLORS.event.pleats} />
      <circle {...ROSETTE.ring} />
      <circle {...face} />
      {distanceText !== undefined && (
        <g fill={textColor} textAnchor="middle">
          <text
            x={face.cx}
            y={ROSETTE.valueBaseline}
            fontFamily="Fraunces-SemiBold"
            fontSize={getRosetteFontSize(distanceText)}
          >
            {distanceText}
          </text>
          <text
            x={face.cx}
            y={ROSETTE.unitBaseline}
            fontFamily="Inter-SemiBold"
            fontSize={ROSETTE.unitFontSize}
          >
            KM
          </text>
        </g>
      )}
    </svg>
  );
}

/** sharp's SVG renderer cannot load a font file, so the face's text is a layer of its own. `text` has no markup. */
async function renderTextLayer(text: string, fontSize: number, baseline: number) {
  const { data, info } = await sharp({
    text: {
      text: `<span foreground="${ROSETTE.textColor}">${text}</span>`,
      font: `Fraunces SemiBold ${fontSize * ROSETTE_SCALE}`,
      fontfile: createRequire(import.meta.url).resolve(FONT_MODULES['Fraunces-SemiBold']),
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  return {
    input: data,
    left: Math.round(ROSETTE_POSITION.left + ROSETTE.face.cx * ROSETTE_SCALE - info.width / 2),
    top: Math.round(ROSETTE_POSITION.top + (baseline - fontSize * CAP_HEIGHT_FRACTION) * ROSETTE_SCALE),
  };
}

/** The Open Graph image: the event's rosette in the app's landscape. `distanceText` is a formatted number. */
export async function renderEventImage(distanceText: string): Promise<Buffer> {
  const rosette = await sharp(Buffer.from(renderToStaticMarkup(<EventRosette />)))
    .resize(ROSETTE.width * ROSETTE_SCALE)
    .toBuffer();
  return sharp(Buffer.from(renderToStaticMarkup(<LandscapeImage />)))
    .resize(EVENT_IMAGE_SIZE)
    .composite([
      { input: rosette, ...ROSETTE_POSITION },
      await renderTextLayer(distanceText, getRosetteFontSize(distanceText), ROSETTE.valueBaseline),
      await renderTextLayer('KM', ROSETTE.unitFontSize, ROSETTE.unitBaseline),
    ])
    .png()
    .toBuffer();
}

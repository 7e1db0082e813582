import { GLYPH_PATHS } from '@ride/core/design/glyphPaths';
import sharp from 'sharp';
import type { Phone } from './Phone';

const PICTURE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
  <rect width="800" height="600" fill="#CFE6F5"/><rect y="360" width="800" height="240" fill="#8DB55B"/>
  <path d="${GLYPH_PATHS.horse}" transform="translate(190 70) scale(18)" fill="#7B4A2A"/></svg>`;

/** Presses the horse form's Add photo, and picks a drawn picture. */
export async function choosePhoto(phone: Phone) {
  const buffer = await sharp(Buffer.from(PICTURE_SVG)).jpeg().toBuffer();
  const [fileChooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.pressControl('Add photo'),
  ]);
  await fileChooser.setFiles({ name: 'horse.jpg', mimeType: 'image/jpeg', buffer });
  await phone.getControl('Remove photo').waitFor();
}

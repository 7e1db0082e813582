import { ApiError } from '@ride/core/api/ApiError';
import { MAX_PHOTO_SIDE_PX } from '@ride/core/horses/horsePhoto';
import sharp from 'sharp';

const MAX_INPUT_PIXEL_COUNT = 64_000_000;
const JPEG_QUALITY = 82;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'gif', 'webp'];

/** Returns an upright JPEG without metadata, which can hold the position of the stable. */
export async function reencodePhoto(input: Buffer): Promise<Buffer> {
  try {
    const image = sharp(input, { limitInputPixels: MAX_INPUT_PIXEL_COUNT, failOn: 'error' });
    const { format } = await image.metadata();
    if (!ACCEPTED_FORMATS.includes(format)) throw new Error(`format ${format} is not accepted`);
    return await image
      .autoOrient()
      .resize(MAX_PHOTO_SIDE_PX, MAX_PHOTO_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  } catch (error) {
    throw new ApiError(422, 'invalid_photo', `body is not a readable photo: ${String(error)}`);
  }
}

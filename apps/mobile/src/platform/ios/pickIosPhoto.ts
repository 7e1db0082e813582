import { MAX_PHOTO_SIDE_PX } from '@ride/core/horses/horsePhoto';
import { launchImageLibrary } from 'react-native-image-picker';
import type { PickPhoto } from '../PickPhoto';

/** A quality under 1 makes the library re-encode HEIC as JPEG. A PNG or GIF keeps its format, which the server reads too. */
const JPEG_QUALITY = 0.8;

export const pickIosPhoto: PickPhoto = async () => {
  const { didCancel, errorCode, assets } = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: MAX_PHOTO_SIDE_PX,
    maxHeight: MAX_PHOTO_SIDE_PX,
    quality: JPEG_QUALITY,
    assetRepresentationMode: 'compatible',
  });
  if (didCancel) return null;
  const { uri, fileSize } = assets?.[0] ?? {};
  if (uri === undefined || fileSize === undefined) {
    throw new Error(`launchImageLibrary returned no file, with errorCode ${String(errorCode)}`);
  }
  return { uri, byteCount: fileSize };
};

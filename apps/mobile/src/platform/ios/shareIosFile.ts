import { Share } from 'react-native';
import type { ShareFile } from '../ShareFile';
import { getFileUri } from './iosFilePaths';

export const shareIosFile: ShareFile = async (file) => {
  await Share.share({ url: getFileUri(file) });
};

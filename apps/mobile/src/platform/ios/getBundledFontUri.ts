import { Dirs } from 'react-native-file-access';

export function getBundledFontUri(fontName: string): string {
  return `file://${encodeURI(Dirs.MainBundleDir)}/${fontName}.ttf`;
}

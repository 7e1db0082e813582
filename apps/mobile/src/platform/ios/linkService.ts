import { Linking, Share } from 'react-native';
import type { LinkService } from '../LinkService';

export const linkService: LinkService = {
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
  async shareUrl(url, message) {
    await Share.share({ url, message });
  },
};

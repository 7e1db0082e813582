import { createFakeDevice } from '../fakes/createFakeDevice';
import { BrowserBlobStore } from './BrowserBlobStore';
import { BrowserDatabaseStorage } from './BrowserDatabaseStorage';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserRouteMap } from './BrowserRouteMap';
import { pickBrowserDocuments } from './pickBrowserDocuments';
import { pickBrowserPhoto } from './pickBrowserPhoto';

export function createPreviewDevice(apiBaseUrl: string) {
  return {
    ...createFakeDevice({
      apiBaseUrl,
      storage: localStorage,
      blobStore: new BrowserBlobStore(),
      getNowMs: Date.now,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      send: (url, init) => fetch(url, init),
    }),
    locale: { languageTag: navigator.language, usesMetricSystem: navigator.language !== 'en-US' },
    databaseStorage: new BrowserDatabaseStorage(),
    pickPhoto: pickBrowserPhoto,
    getFontUri: (fontName: string) => new URL(`../../assets/fonts/${fontName}.ttf`, import.meta.url).href,
    pickDocuments: pickBrowserDocuments,
    RouteMap: BrowserRouteMap,
    DatePicker: BrowserDatePicker,
  };
}

export type PreviewDevice = ReturnType<typeof createPreviewDevice>;

declare global {
  interface Window {
    /** The fakes, for end-to-end tests and the browser's console. */
    device: PreviewDevice;
  }
}

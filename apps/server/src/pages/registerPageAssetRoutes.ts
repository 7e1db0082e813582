import { createReadStream } from 'node:fs';
import { createRequire } from 'node:module';
import type { App } from '../http/App';

export const FONT_MODULES = {
  'Inter-Regular': '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  'Inter-SemiBold': '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  'Fraunces-SemiBold': '@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf',
};

/** The options of a route that returns a public page, which is not part of the API contract. */
export const PAGE_ROUTE_OPTIONS = { config: { isPublic: true }, schema: { hide: true } };

export function registerPageAssetRoutes(app: App): void {
  for (const [fontName, moduleName] of Object.entries(FONT_MODULES)) {
    const path = createRequire(import.meta.url).resolve(moduleName);
    app.get(`/fonts/${fontName}.ttf`, PAGE_ROUTE_OPTIONS, (_request, reply) =>
      reply.type('font/ttf').header('cache-control', 'public, max-age=2592000').send(createReadStream(path)),
    );
  }
}

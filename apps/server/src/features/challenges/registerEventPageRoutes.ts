import { eq } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { App } from '../../http/App';
import { PAGE_ROUTE_OPTIONS } from '../../pages/registerPageAssetRoutes';
import { sendNotFoundPage, sendPage } from '../../pages/sendPage';
import type { ServerDependencies } from '../../ServerDependencies';
import { challengeEntries } from './challengeSchema';
import { renderEventImage } from './eventImage';
import { buildEventPage, formatEventDistance } from './eventPage';
import { findEvent } from './eventService';

const SLUG_ROUTE_OPTIONS = {
  ...PAGE_ROUTE_OPTIONS,
  schema: { ...PAGE_ROUTE_OPTIONS.schema, params: z.object({ slug: z.string().toLowerCase() }) },
};

function sendEventNotFoundPage(reply: FastifyReply) {
  return sendNotFoundPage(
    reply,
    'Event not found',
    'Check the link, or find current events under Challenges in the app.',
  );
}

export function registerEventPageRoutes(
  app: App,
  {
    database,
    clock,
    publicUrl,
    apple,
  }: Pick<ServerDependencies, 'database' | 'clock' | 'publicUrl' | 'apple'>,
): void {
  // Anyone can request an image, so each is rendered once. It depends on the event's distance only.
  const imagesByDistance = new Map<string, Buffer>();

  app.get('/events/:slug', SLUG_ROUTE_OPTIONS, async ({ params: { slug } }, reply) => {
    const event = await findEvent(database, slug);
    if (!event) return sendEventNotFoundPage(reply);
    const participantCount = await database.$count(
      challengeEntries,
      eq(challengeEntries.challengeId, event.id),
    );
    return sendPage(
      reply,
      buildEventPage({
        event,
        slug,
        participantCount,
        publicUrl,
        appId: apple.appId,
        nowMs: clock.getNowMs(),
      }),
    );
  });

  app.get('/events/:slug/image.png', SLUG_ROUTE_OPTIONS, async ({ params }, reply) => {
    const event = await findEvent(database, params.slug);
    if (!event) return sendEventNotFoundPage(reply);
    const distanceText = formatEventDistance(event);
    const image = imagesByDistance.get(distanceText) ?? (await renderEventImage(distanceText));
    imagesByDistance.set(distanceText, image);
    return reply
      .type('image/png')
      .headers({ 'cache-control': 'public, max-age=3600', 'cross-origin-resource-policy': 'cross-origin' })
      .send(image);
  });

  app.get('/.well-known/apple-app-site-association', PAGE_ROUTE_OPTIONS, () => {
    const appIds = [`${apple.teamId}.${apple.bundleId}`];
    return {
      applinks: { details: [{ appIDs: appIds, components: [{ '/': '/events/*' }] }] },
      webcredentials: { apps: appIds },
    };
  });
}

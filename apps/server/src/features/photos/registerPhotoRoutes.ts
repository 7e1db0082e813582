import { ApiError } from '@ride/core/api/ApiError';
import { emptyResponseSchema } from '@ride/core/api/RouteDefinition';
import {
  getPhotoPath,
  MAX_PHOTO_BYTE_COUNT,
  MAX_PHOTO_MEGABYTE_COUNT,
  PHOTO_CONTENT_TYPE,
  photoReferenceSchema,
} from '@ride/core/horses/horsePhoto';
import type { App } from '../../http/App';
import { readPhoto, storePhoto, type PhotoDependencies } from './photoService';

const PHOTO_URL = getPhotoPath({ horseId: ':horseId', photoId: ':photoId' });

export function registerPhotoRoutes(app: App, dependencies: PhotoDependencies): void {
  app.addContentTypeParser(PHOTO_CONTENT_TYPE, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  app.route({
    method: 'PUT',
    url: PHOTO_URL,
    bodyLimit: MAX_PHOTO_BYTE_COUNT,
    schema: {
      summary: `Store the image of an own horse's current photoId, sent as ${PHOTO_CONTENT_TYPE}.`,
      params: photoReferenceSchema,
      response: { 200: emptyResponseSchema },
    },
    // Rethrown errors reach the app's handler. Fastify's own message does not name the limit.
    errorHandler(error) {
      if (error.code !== 'FST_ERR_CTP_BODY_TOO_LARGE') throw error;
      throw new ApiError(413, 'photo_too_large', `body exceeds ${MAX_PHOTO_MEGABYTE_COUNT} MB`);
    },
    async handler({ userId, params, body }) {
      if (!Buffer.isBuffer(body))
        throw new ApiError(415, 'invalid_request', `content-type must be ${PHOTO_CONTENT_TYPE}`);
      await storePhoto(dependencies, userId, params, body);
      return {};
    },
  });

  app.route({
    method: 'GET',
    url: PHOTO_URL,
    schema: { summary: "Return a visible horse's current photo as a JPEG.", params: photoReferenceSchema },
    async handler({ userId, params }, reply) {
      const jpeg = await readPhoto(dependencies, userId, params);
      // The phone keeps its own copy, which it deletes on revocation. An HTTP cache would keep a second one.
      return reply.type(PHOTO_CONTENT_TYPE).header('cache-control', 'no-store').send(jpeg);
    },
  });
}

import { Readable } from 'node:stream';
import { ApiError } from '@ride/core/api/ApiError';
import {
  clearImportsRoute,
  createImportRoute,
  getImportStatusRoute,
  IMPORT_CONTENT_TYPE,
  listImportResultsRoute,
} from '@ride/core/imports/importRoutes';
import type { App } from '../../http/App';
import { assertUploadSize, createImport, type ImportDependencies } from './createImport';
import { clearFinishedImports, getImportStatus, listImportResults } from './importQueries';

export function registerImportRoutes(app: App, dependencies: ImportDependencies): void {
  const { database } = dependencies;
  // The body stays a stream, so that an archive never enters memory.
  app.addContentTypeParser(IMPORT_CONTENT_TYPE, (_request, body, done) => done(null, body));

  app.route({
    ...createImportRoute,
    async handler({ userId, query, headers, body }) {
      if (!(body instanceof Readable))
        throw new ApiError(415, 'invalid_request', `content-type must be ${IMPORT_CONTENT_TYPE}`);
      assertUploadSize(Number(headers['content-length'] ?? 0));
      await createImport(dependencies, userId, query, body);
      return {};
    },
  });

  app.route({ ...getImportStatusRoute, handler: ({ userId }) => getImportStatus(database, userId) });

  app.route({
    ...listImportResultsRoute,
    handler: async ({ userId, query }) => ({ results: await listImportResults(database, userId, query) }),
  });

  app.route({
    ...clearImportsRoute,
    async handler({ userId }) {
      await clearFinishedImports(database, userId);
      return {};
    },
  });
}

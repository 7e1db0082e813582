import { EXPORT_PATH } from '@ride/core/imports/importRoutes';
import type { App } from '../../http/App';
import { createExportStream } from './createExportStream';
import type { ExportDependencies } from './listHorseEntries';

export function registerExportRoutes(app: App, dependencies: ExportDependencies): void {
  app.route({
    method: 'GET',
    url: EXPORT_PATH,
    schema: { summary: 'Return the own account as a ZIP of CSV tables, GPX routes and photos.' },
    async handler({ userId }, reply) {
      const stream = await createExportStream(dependencies, userId);
      return reply.type('application/zip').header('cache-control', 'no-store').send(stream);
    },
  });
}

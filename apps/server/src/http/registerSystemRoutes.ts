import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerDependencies } from '../ServerDependencies';
import type { App } from './App';

export function registerSystemRoutes(app: App, { database }: Pick<ServerDependencies, 'database'>): void {
  app.route({
    method: 'GET',
    url: '/health',
    config: { isPublic: true },
    schema: {
      summary: 'Check that the instance reaches PostgreSQL.',
      response: { 200: z.object({ status: z.literal('ok') }) },
    },
    async handler() {
      await database.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  });

  app.get('/openapi.json', { config: { isPublic: true }, schema: { hide: true } }, () => app.swagger());
}

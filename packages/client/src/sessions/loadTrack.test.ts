import { encodeTrack } from '@ride/core/sessions/trackChunk';
import { buildTrackPoints } from '@ride/core/test/factories';
import { expect, it } from 'vitest';
import { createTestDatabase } from '../../test/createTestDatabase';
import { createTestSession } from '../../test/createTestSession';
import { ApiClient } from '../api/ApiClient';
import { loadTrack } from './loadTrack';
import { sessions, trackChunks } from './sessionSchema';

it.each([
  { change: 'is unchanged', changes: { trackChunkCount: 1 }, cachedChunkCount: 1 },
  { change: 'becomes private', changes: { trackChunkCount: 0 }, cachedChunkCount: 0 },
  { change: 'gets a new track', changes: { trackChunkCount: 1, trackRevision: 1 }, cachedChunkCount: 0 },
])(
  'caches $cachedChunkCount chunks when the session $change during the download',
  async ({ changes, cachedChunkCount }) => {
    const database = await createTestDatabase();
    const { id } = await createTestSession(database);
    const apiClient = new ApiClient('http://server.test', async () => {
      await database.orm.update(sessions).set(changes);
      return new Response(JSON.stringify({ chunks: encodeTrack(buildTrackPoints(10)) }));
    });

    await loadTrack(database, apiClient, { id, trackRevision: 0, trackChunkCount: 1 });

    expect(await database.orm.$count(trackChunks)).toBe(cachedChunkCount);
  },
);

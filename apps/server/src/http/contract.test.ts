import { randomUUID } from 'node:crypto';
import { mutationSchema } from '@ride/core/api/mutation';
import { buildSessionFields, buildTrackPoints } from '@ride/core/test/factories';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { createSchemaArbitrary } from '../../test/createSchemaArbitrary';
import { createRider, createSyncedHorse, createSyncedSession } from '../../test/factories';
import { setUpTestServer } from '../../test/setUpTestServer';

const server = await setUpTestServer();
const PROPERTY_OPTIONS = { seed: 20270514, numRuns: 25, endOnFailure: true };

const operationSchema = z.object({
  parameters: z.array(z.object({ name: z.string(), in: z.string(), schema: z.unknown() })).default([]),
  requestBody: z.object({ content: z.record(z.string(), z.object({ schema: z.unknown() })) }).optional(),
});
const openApiSchema = z.object({ paths: z.record(z.string(), z.record(z.string(), operationSchema)) });

const { paths } = openApiSchema.parse(await (await fetch(`${server.baseUrl}/openapi.json`)).json());
const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    ...operation,
    path,
    method: method.toUpperCase(),
  })),
);

const PUBLIC_PATH_PATTERN = /^\/(health$|v1\/auth\/|v1\/subscriptions\/notifications$)/;

async function createCaller() {
  const rider = await createRider(server);
  const horseId = await createSyncedHorse(rider);
  const sessionId = await createSyncedSession(rider, { horseId }, buildTrackPoints(3));
  const otherRider = await createRider(server);
  const headers = {
    authorization: `Bearer ${rider.credentials.accessToken}`,
    'content-type': 'application/json',
  };
  return {
    knownIds: [rider.userId, otherRider.userId, horseId, sessionId],
    send: (method: string, path: string, body: unknown) =>
      fetch(server.baseUrl + path, {
        method,
        headers,
        body: method === 'GET' ? undefined : JSON.stringify(body ?? {}),
      }),
  };
}

const encodeValue = (value: unknown) =>
  encodeURIComponent(
    Buffer.from(typeof value === 'string' ? value : JSON.stringify(value ?? null)).toString(),
  );

it.each(operations.filter(({ path }) => !PUBLIC_PATH_PATTERN.test(path)))(
  'returns 401 for $method $path without a token',
  async ({ method, path }) => {
    const response = await fetch(server.baseUrl + path.replace(/\{\w+\}/g, randomUUID()), { method });

    expect(response.status).toBe(401);
  },
);

it.each(operations)(
  'returns no 5xx for any input to $method $path',
  async ({ method, path, parameters, requestBody }) => {
    const { knownIds, send } = await createCaller();
    const values = fc.tuple(...parameters.map(({ schema }) => createSchemaArbitrary(schema, knownIds)));
    const body = createSchemaArbitrary(requestBody?.content['application/json']?.schema, knownIds);

    await fc.assert(
      fc.asyncProperty(values, body, async (parameterValues, bodyValue) => {
        const url = parameters.reduce(
          (text, { name, in: location }, index) =>
            location === 'path'
              ? text.replace(`{${name}}`, () => encodeValue(parameterValues[index]))
              : `${text}${name}=${encodeValue(parameterValues[index])}&`,
          `${path}?`,
        );
        const response = await send(method, url, bodyValue);
        expect(response.status, await response.text()).toBeLessThan(500);
      }),
      PROPERTY_OPTIONS,
    );
  },
);

it.each(mutationSchema.options.map((schema) => ({ schema, type: schema.shape.type.value })))(
  'gives every $type mutation a result',
  async ({ schema }) => {
    const { knownIds, send } = await createCaller();
    const mutations = fc.sample(
      createSchemaArbitrary(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), knownIds),
      PROPERTY_OPTIONS,
    );

    const response = await send('POST', '/v1/sync/push', {
      mutations: mutations.map((mutation) => ({ id: randomUUID(), mutation: mutation ?? null })),
    });

    expect(await response.json()).toMatchObject({ results: { length: PROPERTY_OPTIONS.numRuns } });
  },
);

describe('an error response', () => {
  it('names the malformed field', async () => {
    const response = await (await createCaller()).send('POST', '/v1/sync/pull', { bucketHashes: 'none' });

    expect(response.status).toBe(400);
    expect(await response.json()).toEqual({
      error: { code: 'invalid_request', message: expect.stringContaining('bucketHashes') },
    });
  });

  it('refuses an oversized body', async () => {
    const response = await (
      await createCaller()
    ).send('POST', '/v1/sync/pull', { bucketHashes: 'x'.repeat(1_100_000) });

    expect(await response.json()).toEqual({
      error: { code: 'invalid_request', message: expect.stringContaining('body is too large') },
    });
  });

  it('has the same format for a malformed URL', async () => {
    const response = await fetch(`${server.baseUrl}/v1/sessions/%ff/track`);

    expect(await response.json()).toMatchObject({ error: { code: 'invalid_request' } });
  });

  it('names the oversized field of a rejected mutation', async () => {
    const mutation = {
      type: 'session.create',
      rowId: randomUUID(),
      fields: buildSessionFields({ notes: 'x'.repeat(2001) }),
    };

    const response = await (
      await createCaller()
    ).send('POST', '/v1/sync/push', { mutations: [{ id: randomUUID(), mutation }] });

    expect(await response.json()).toMatchObject({
      results: [{ result: { status: 'rejected', message: expect.stringContaining('fields.notes') } }],
    });
  });
});

it('reports its health', async () => {
  expect(await (await fetch(`${server.baseUrl}/health`)).json()).toEqual({ status: 'ok' });
});

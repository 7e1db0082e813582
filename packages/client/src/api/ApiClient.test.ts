import { acceptInvitationRoute } from '@ride/core/access/sharingRoutes';
import { afterEach, expect, it, vi } from 'vitest';
import { ApiClient, NetworkError, type SendRequest } from './ApiClient';

afterEach(() => vi.useRealTimers());

function sendWith(sendRequest: SendRequest) {
  const tokenSource = { getAccessToken: () => 'expired', refreshAccessToken: () => Promise.resolve('fresh') };
  return new ApiClient('http://127.0.0.1', sendRequest, tokenSource).request(acceptInvitationRoute, {
    params: { shareId: 'a/b' },
  });
}

const respondWithError = (status: number, code: string) =>
  Promise.resolve(Response.json({ error: { code, message: code } }, { status }));

it('times out after 15 seconds', async () => {
  vi.useFakeTimers({ now: 0 });
  const outcome = sendWith(
    (_url, { signal }) => new Promise((_resolve, reject) => signal?.addEventListener('abort', reject)),
  ).catch((error: unknown) => ({ error, timeMs: Date.now() }));

  await vi.advanceTimersByTimeAsync(60_000);

  expect(await outcome).toEqual({ error: expect.any(NetworkError), timeMs: 15_000 });
});

it('repeats a request with a refreshed token after a 401', async () => {
  const response = sendWith((_url, { headers }) =>
    new Headers(headers).get('authorization') === 'Bearer fresh'
      ? Promise.resolve(Response.json({}))
      : respondWithError(401, 'unauthorized'),
  );

  await expect(response).resolves.toEqual({});
});

it('throws the server’s error code', async () => {
  await expect(sendWith(() => respondWithError(404, 'not_found'))).rejects.toMatchObject({
    code: 'not_found',
  });
});

it('treats a captive portal’s page as no connection', async () => {
  await expect(sendWith(() => Promise.resolve(new Response('<html>')))).rejects.toThrow(NetworkError);
});

it('encodes path parameters', async () => {
  const sendRequest = vi.fn<SendRequest>(() => Promise.resolve(Response.json({})));

  await sendWith(sendRequest);

  expect(sendRequest.mock.calls[0]?.[0]).toBe('http://127.0.0.1/v1/shares/a%2Fb/acceptance');
});

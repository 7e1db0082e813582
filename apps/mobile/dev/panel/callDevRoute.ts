import type { PreviewDevice } from '../preview/createPreviewDevice';

/** Calls one of the dev server's /dev routes. Airplane mode does not affect it. */
export async function callDevRoute(
  device: PreviewDevice,
  method: string,
  path: string,
  body?: object,
): Promise<unknown> {
  const response = await fetch(`${device.apiBaseUrl}/dev/${path}`, {
    method,
    ...(body && { headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) }),
  });
  if (!response.ok)
    throw new Error(`${method} /dev/${path} returned ${response.status}: ${await response.text()}`);
  return response.json();
}

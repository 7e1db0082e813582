import type { HeadlessPhone } from '../dev/createHeadlessPhone';

type Interceptor = (send: () => Promise<Response>) => Promise<Response>;

/** Passes one request to `interceptor`: the first whose URL contains `urlPart`, after `skipCount` such requests. */
export function interceptRequest(
  phone: HeadlessPhone,
  urlPart: string,
  interceptor: Interceptor,
  skipCount = 0,
) {
  const originalSend = phone.network.send;
  let matchCount = 0;
  phone.network.send = (url, init) => {
    const isIntercepted = url.includes(urlPart) && matchCount++ === skipCount;
    return isIntercepted ? interceptor(() => originalSend(url, init)) : originalSend(url, init);
  };
}

/** The server never receives the request. */
export const loseRequest: Interceptor = () => Promise.reject(new TypeError('request lost'));

/** The server commits, and the phone never hears of it. */
export const loseResponse: Interceptor = async (send) => {
  await (await send()).arrayBuffer();
  throw new TypeError('response lost');
};

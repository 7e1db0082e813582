import { ApiError, errorResponseSchema } from '@ride/core/api/ApiError';
import type { RouteDefinition } from '@ride/core/api/RouteDefinition';
import type { z } from 'zod';

export const REQUEST_TIMEOUT_MS = 15_000;
const UNAUTHORIZED_STATUS = 401;

/** The server was not reached, or did not answer in time. The request may still have been applied. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

export type SendRequest = (url: string, init: RequestInit) => Promise<Response>;

export interface AccessTokenSource {
  getAccessToken(): string;
  /** Returns a token newer than `rejectedToken`, or throws when the rider must sign in again. */
  refreshAccessToken(rejectedToken: string): Promise<string>;
}

type RequestPart = 'params' | 'querystring' | 'body';
export type RouteInput<Route extends RouteDefinition> = {
  [Part in RequestPart & keyof Route['schema']]: z.input<Route['schema'][Part]>;
};
export type RouteOutput<Route extends RouteDefinition> = z.output<Route['schema']['response'][200]>;

type UrlValues = Record<string, string | number | boolean | undefined>;
interface RequestParts {
  params?: UrlValues;
  querystring?: UrlValues;
  body?: unknown;
}

function buildPath(urlPattern: string, { params = {}, querystring = {} }: RequestParts): string {
  const path = urlPattern.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
  const query = new URLSearchParams(
    Object.entries(querystring).flatMap(([name, value]): [string, string][] =>
      value === undefined ? [] : [[name, String(value)]],
    ),
  ).toString();
  return query ? `${path}?${query}` : path;
}

/** A response without the server's error format comes from a proxy, so the server was not reached. */
export function createResponseError(statusCode: number, responseBody: unknown): ApiError | NetworkError {
  const parsed = errorResponseSchema.safeParse(responseBody);
  return parsed.success
    ? new ApiError(statusCode, parsed.data.error.code, parsed.data.error.message)
    : new NetworkError(`response with status ${statusCode} has no error body`);
}

/** Calls the routes of the contract. Without a token source it can call only public routes. */
export class ApiClient {
  constructor(
    readonly baseUrl: string,
    private readonly sendRequest: SendRequest,
    private readonly tokenSource?: AccessTokenSource,
  ) {}

  request<Route extends RouteDefinition>(route: Route, input: RouteInput<Route>): Promise<RouteOutput<Route>>;
  async request(route: RouteDefinition, input: RequestParts): Promise<unknown> {
    const responseBody = await this.runAuthorized((headers) => this.fetchJson(route, input, headers));
    return route.schema.response[200].parse(responseBody);
  }

  /** Runs `send` with the Authorization header, and once more with a refreshed token after a 401. */
  async runAuthorized<Result>(send: (headers: Record<string, string>) => Promise<Result>): Promise<Result> {
    if (!this.tokenSource) return send({});
    const accessToken = this.tokenSource.getAccessToken();
    try {
      return await send({ authorization: `Bearer ${accessToken}` });
    } catch (error) {
      if (!(error instanceof ApiError) || error.statusCode !== UNAUTHORIZED_STATUS) throw error;
      return send({ authorization: `Bearer ${await this.tokenSource.refreshAccessToken(accessToken)}` });
    }
  }

  private async fetchJson(
    route: RouteDefinition,
    input: RequestParts,
    headers: Record<string, string>,
  ): Promise<unknown> {
    const abortController = new AbortController();
    const timeout = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    const hasBody = input.body !== undefined;
    let response: Response;
    let responseBody: unknown;
    try {
      response = await this.sendRequest(this.baseUrl + buildPath(route.url, input), {
        method: route.method,
        headers: hasBody ? { ...headers, 'content-type': 'application/json' } : headers,
        body: hasBody ? JSON.stringify(input.body) : undefined,
        signal: abortController.signal,
      });
      responseBody = await response.json();
    } catch (error) {
      throw new NetworkError(`${route.method} ${route.url} failed: ${String(error)}`);
    } finally {
      clearTimeout(timeout);
    }
    if (!response.ok) throw createResponseError(response.status, responseBody);
    return responseBody;
  }
}

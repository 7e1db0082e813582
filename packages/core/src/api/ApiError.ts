import { z } from 'zod';

/** The body of every 4xx and 5xx response. `message` is for developers; the app maps `code` to riders' words. */
export const errorResponseSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

/** Thrown by the server's services, and by the API client when it receives the resulting response. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

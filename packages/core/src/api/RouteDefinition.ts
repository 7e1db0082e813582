import { z } from 'zod';

/** One endpoint of the contract, in the shape of Fastify's route options. Declare with `as const satisfies`. */
export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  /** A route needs a bearer token unless it is public. */
  config?: { isPublic: boolean };
  bodyLimit?: number;
  schema: {
    summary: string;
    params?: z.ZodType;
    querystring?: z.ZodType;
    body?: z.ZodType;
    response: { 200: z.ZodType };
  };
}

export const emptyResponseSchema = z.object({});

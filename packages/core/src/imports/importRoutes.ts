import { z } from 'zod';
import { emptyResponseSchema, type RouteDefinition } from '../api/RouteDefinition';
import { SESSION_KINDS } from '../sessions/session';
import { createTextSchema, idSchema, localDateSchema, timeZoneSchema } from '../validation/commonSchemas';
import { SKIP_REASONS } from './skipReason';

export const IMPORT_CONTENT_TYPE = 'application/octet-stream';
export const MAX_IMPORT_FILE_NAME_LENGTH = 255;
export const IMPORT_RESULT_PAGE_SIZE = 25;

/** GET returns the whole account as a ZIP. */
export const EXPORT_PATH = '/v1/export';

export const IMPORT_OUTCOMES = ['imported', 'duplicate', 'skipped'] as const;
export type ImportOutcome = (typeof IMPORT_OUTCOMES)[number];

const importOptionsSchema = z.object({
  fileName: createTextSchema(MAX_IMPORT_FILE_NAME_LENGTH).min(1),
  /** The horse of every imported ride. */
  horseId: idSchema.optional(),
  /** `from_file` makes a walk, run or bike ride a fitness session, and skips other sports. */
  kindRule: z.enum(['from_file', 'always_ride']),
  visibility: z.enum(['private', 'visible']),
  /** Files state instants only, so the phone's time zone decides their local dates. */
  timeZone: timeZoneSchema,
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const createImportRoute = {
  method: 'POST',
  url: '/v1/imports',
  schema: {
    summary: `Queue the import of a GPX, TCX or FIT file, gzipped or in a ZIP, sent as ${IMPORT_CONTENT_TYPE}.`,
    querystring: importOptionsSchema,
    response: { 200: emptyResponseSchema },
  },
} as const satisfies RouteDefinition;

const importStatusSchema = z.object({
  isRunning: z.boolean(),
  /** An archive counts as one file until it has been opened. */
  fileCount: z.int(),
  outcomeCounts: z.record(z.enum(IMPORT_OUTCOMES), z.int()),
});
export type ImportStatus = z.infer<typeof importStatusSchema>;

export const getImportStatusRoute = {
  method: 'GET',
  url: '/v1/imports',
  schema: {
    summary: 'Return the combined progress of the own imports that have not been cleared.',
    response: { 200: importStatusSchema },
  },
} as const satisfies RouteDefinition;

const importResultSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  skipReason: z.enum(SKIP_REASONS).nullable(),
  /** The new session, or the existing one for a duplicate. Null when skipped or since deleted. */
  session: z
    .object({
      id: idSchema,
      kind: z.enum(SESSION_KINDS),
      localStartDate: localDateSchema,
      distanceM: z.number(),
    })
    .nullable(),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const listImportResultsRoute = {
  method: 'GET',
  url: '/v1/imports/results',
  schema: {
    summary: 'Return one page of the files with an outcome, in the order of their import.',
    querystring: z.object({
      outcome: z.enum(IMPORT_OUTCOMES),
      pageIndex: z.coerce.number().pipe(z.int32().min(0)),
    }),
    response: { 200: z.object({ results: z.array(importResultSchema) }) },
  },
} as const satisfies RouteDefinition;

export const clearImportsRoute = {
  method: 'DELETE',
  url: '/v1/imports',
  schema: {
    summary: 'Delete the results of the own finished imports. Their sessions stay.',
    response: { 200: emptyResponseSchema },
  },
} as const satisfies RouteDefinition;

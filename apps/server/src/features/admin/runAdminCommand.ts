import { parseArgs } from 'node:util';
import { ZodError } from 'zod';
import type { Database } from '../../database/Database';
import { createEvent, editEvent, listEvents, type EventFields } from '../challenges/eventService';
import { listReports } from '../friends/reportService';

const USAGE = `usage:
  create-event SLUG --title TEXT --distanceKm NUMBER --startsOn YYYY-MM-DD --endsOn YYYY-MM-DD
                    [--description TEXT] [--joinOpensOn YYYY-MM-DD]
  edit-event SLUG [any option of create-event]
  list-events
  list-reports`;

const EVENT_OPTIONS = {
  title: { type: 'string' },
  description: { type: 'string' },
  distanceKm: { type: 'string' },
  startsOn: { type: 'string' },
  endsOn: { type: 'string' },
  joinOpensOn: { type: 'string' },
} as const;

function parseEventArguments(args: string[]): { slug: string; fields: Partial<EventFields> } {
  const { values, positionals } = parseArgs({ args, options: EVENT_OPTIONS, allowPositionals: true });
  const [slug] = positionals;
  if (slug === undefined || positionals.length > 1) throw new Error(`expected exactly one SLUG\n${USAGE}`);
  const { distanceKm, ...fields } = values;
  return { slug, fields: distanceKm === undefined ? fields : { ...fields, targetValue: Number(distanceKm) } };
}

const ARGUMENT_NAMES: Record<string, string> = { slug: 'SLUG', targetValue: '--distanceKm' };

/** One line for each invalid field, under the name of its command-line argument. */
function describeIssues({ issues }: ZodError): string {
  const lines = issues.map(({ path, message }) => {
    const fieldName = String(path[0]);
    return `${ARGUMENT_NAMES[fieldName] ?? `--${fieldName}`}: ${message}`;
  });
  return lines.join('\n');
}

async function dispatchCommand(database: Database, [command, ...args]: string[]): Promise<string[]> {
  switch (command) {
    case 'create-event': {
      const { slug, fields } = parseEventArguments(args);
      await createEvent(database, { ...fields, slug });
      return [`created /events/${slug}`];
    }
    case 'edit-event': {
      const { slug, fields } = parseEventArguments(args);
      await editEvent(database, slug, fields);
      return [`updated /events/${slug}`];
    }
    case 'list-events':
      return (await listEvents(database)).map(
        ({ slug, title, targetValue, startsOn, endsOn, joinOpensOn, isClosed }) =>
          JSON.stringify({ slug, title, distanceKm: targetValue, startsOn, endsOn, joinOpensOn, isClosed }),
      );
    case 'list-reports':
      return (await listReports(database)).map((report) => JSON.stringify(report));
    default:
      throw new Error(USAGE);
  }
}

/** Returns the lines to print. Lists are JSON lines, which escape the control characters in riders' text. */
export async function runAdminCommand(database: Database, args: string[]): Promise<string[]> {
  try {
    return await dispatchCommand(database, args);
  } catch (error) {
    throw error instanceof ZodError ? new Error(describeIssues(error), { cause: error }) : error;
  }
}

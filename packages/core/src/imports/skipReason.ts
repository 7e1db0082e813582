import { MAX_ACTIVITY_FILE_MEGABYTES, MAX_ARCHIVE_MEGABYTES } from './importLimits';

export const SKIP_REASONS = [
  'not_an_activity',
  'damaged',
  'xml_entities',
  'no_points',
  'no_timestamps',
  'planned_route',
  'file_too_large',
  'too_many_points',
  'too_long',
  'other_sport',
  'encrypted',
  'archive_too_large',
  'too_many_files',
  'no_activity_files',
  'server_error',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  not_an_activity: 'This isn’t a GPX, TCX or FIT activity.',
  damaged: 'The file is cut short or damaged. Export it again.',
  xml_entities: 'The file has content that we can’t read safely. Export it again.',
  no_points: 'The file has no recorded track.',
  no_timestamps: 'The track has no usable times, so it’s a route rather than a recording.',
  planned_route: 'This is a planned course rather than a recording.',
  file_too_large: `The file is over the ${MAX_ACTIVITY_FILE_MEGABYTES} MB limit.`,
  too_many_points: 'The track is over the limit of 400,000 points.',
  too_long: 'The activity is over the 48-hour limit.',
  other_sport: 'This is another sport. If it’s a ride, import it with “These are all horse rides” on.',
  encrypted: 'The file is protected by a password.',
  archive_too_large: `The archive is over the ${MAX_ARCHIVE_MEGABYTES} MB limit, zipped or unzipped. Split it into smaller ones.`,
  too_many_files: 'The archive is over the limit of 5,000 files. Split it into smaller ones.',
  no_activity_files: 'The archive has no GPX, TCX or FIT files.',
  server_error: 'Something went wrong on our side. Import the file again.',
};

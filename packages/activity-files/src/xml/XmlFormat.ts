import type { Activity, ActivityPoint } from '../Activity';

export interface XmlElement {
  /** Without its namespace prefix. */
  name: string;
  parentName: string | undefined;
}

/** How one XML format maps to an Activity. */
export interface XmlFormat {
  /** The elements that start a segment and a point. */
  segmentName: string;
  pointName: string;
  minPauseSec: number;
  readAttributes(
    name: string,
    attributes: Record<string, string>,
    point: ActivityPoint | null,
    activity: Activity,
  ): void;
  readPointText(element: XmlElement, text: string, point: ActivityPoint): void;
  readActivityText(element: XmlElement, text: string, activity: Activity): void;
}

export function parseNumber(text: string | undefined): number | null {
  const value = text?.trim() ? Number(text) : NaN;
  return Number.isFinite(value) ? value : null;
}

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(?::\d\d(?:\.\d+)?)?(Z|[+-]\d\d:?\d\d)?$/;

/** Parses an ISO 8601 timestamp. One without an offset is UTC, as GPX specifies. */
export function parseTimeMs(text: string): number | null {
  const match = TIMESTAMP_PATTERN.exec(text);
  const timeMs = match ? Date.parse(match[1] ? text : `${text}Z`) : NaN;
  return Number.isNaN(timeMs) ? null : timeMs;
}

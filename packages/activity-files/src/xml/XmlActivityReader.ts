import { MAX_ACTIVITY_POINT_COUNT } from '@ride/core/imports/importLimits';
import { SaxesParser } from 'saxes';
import { ActivityFileError, createActivityPoint, type Activity, type ActivityPoint } from '../Activity';
import { gpxFormat } from './gpxFormat';
import { tcxFormat } from './tcxFormat';
import type { XmlFormat } from './XmlFormat';

const FORMATS_BY_ROOT_NAME = new Map([
  ['gpx', gpxFormat],
  ['TrainingCenterDatabase', tcxFormat],
]);
const MAX_ELEMENT_DEPTH = 32;

/** Reads a GPX or TCX document in pieces, without building a tree. Its methods throw ActivityFileError. */
export class XmlActivityReader {
  private readonly parser = new SaxesParser();
  private readonly activity: Activity = {
    name: null,
    kind: null,
    energyKcal: null,
    segments: [],
    minPauseSec: 0,
  };
  private readonly openNames: string[] = [];
  private format: XmlFormat | undefined;
  private segment: ActivityPoint[] = [];
  private point: ActivityPoint | null = null;
  private pointCount = 0;
  private text = '';
  private hasContent = false;

  constructor() {
    this.parser.on('opentag', ({ name, attributes }) => this.openElement(name, attributes));
    this.parser.on('closetag', () => this.closeElement());
    this.parser.on('text', (text) => (this.text += text));
    this.parser.on('cdata', (text) => (this.text += text));
    this.parser.on('doctype', (doctype) => {
      if (doctype.includes('<!ENTITY'))
        throw new ActivityFileError('xml_entities', 'The DOCTYPE declares XML entities');
    });
    this.parser.on('error', ({ message }) => {
      throw this.format
        ? new ActivityFileError('damaged', `Truncated or malformed XML at ${message}`)
        : new ActivityFileError('not_an_activity', 'Not a GPX, TCX or FIT file');
    });
  }

  writeText(text: string): void {
    // Strava writes spaces before the XML declaration of a TCX file.
    const content = this.hasContent ? text : text.trimStart();
    this.hasContent ||= content !== '';
    this.parser.write(content);
  }

  finishReading(): Activity {
    this.parser.close();
    return { ...this.activity, minPauseSec: this.format?.minPauseSec ?? 0 };
  }

  private openElement(qualifiedName: string, attributes: Record<string, string>): void {
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    this.format ??= FORMATS_BY_ROOT_NAME.get(name);
    if (!this.format) throw new ActivityFileError('not_an_activity', 'The root element is not GPX or TCX');
    if (this.openNames.push(name) > MAX_ELEMENT_DEPTH)
      throw new ActivityFileError('damaged', `The element depth exceeds ${MAX_ELEMENT_DEPTH}`);
    this.text = '';
    if (name === this.format.segmentName) this.segment = [];
    if (name === this.format.pointName) this.openPoint();
    this.format.readAttributes(name, attributes, this.point, this.activity);
  }

  private openPoint(): void {
    this.pointCount += 1;
    if (this.pointCount > MAX_ACTIVITY_POINT_COUNT)
      throw new ActivityFileError('too_many_points', `The point count exceeds ${MAX_ACTIVITY_POINT_COUNT}`);
    this.point = createActivityPoint();
    if (this.segment.length === 0) this.activity.segments.push(this.segment);
    this.segment.push(this.point);
  }

  private closeElement(): void {
    const element = { name: this.openNames.pop() ?? '', parentName: this.openNames.at(-1) };
    const text = this.text.trim();
    this.text = '';
    if (element.name === this.format?.pointName) this.point = null;
    else if (text && this.point) this.format?.readPointText(element, text, this.point);
    else if (text) this.format?.readActivityText(element, text, this.activity);
  }
}

/** Reads a whole GPX or TCX document. It uses no Node API. */
export function readXmlActivity(text: string): Activity {
  const reader = new XmlActivityReader();
  reader.writeText(text);
  return reader.finishReading();
}

import type { PlacemarkLabel } from '@/domain/import-report';
import { sanitizeText } from '@/domain/text';

import { getChild, getChildText, type XmlElement } from './xml-element';

/** The text of a TimeStamp or a TimeSpan. A missing part is empty. */
interface TimeText {
  begin: string;
  end: string;
}

/** A Document or a Folder, with the name and time that it inherits where it has none. */
export interface Container {
  name: string;
  time: TimeText;
}

/** A Data or SimpleData element, or a custom element of ExtendedData. */
export interface DataEntry {
  key: string;
  /** Empty if the entry has no displayName. */
  displayName: string;
  value: string;
}

export interface Placemark {
  label: PlacemarkLabel;
  /** HTML or plain text. */
  description: string;
  data: DataEntry[];
  /** Its own time, or its container's. */
  time: TimeText;
  container: Container;
  points: XmlElement[];
  /** LineString and gx:Track elements. */
  lines: XmlElement[];
  /** Polygons and models. */
  otherGeometryCount: number;
}

export const ROOT_CONTAINER: Container = { name: '', time: { begin: '', end: '' } };

const OTHER_GEOMETRY_NAMES = new Set(['polygon', 'linearring', 'model']);

export function readContainer(element: XmlElement, parent: Container): Container {
  return {
    name: sanitizeText(getChildText(element, 'name')) || parent.name,
    time: readTime(element) ?? parent.time,
  };
}

export function readPlacemark(
  element: XmlElement,
  container: Container,
  ordinal: number,
): Placemark {
  const placemark: Placemark = {
    label: { name: sanitizeText(getChildText(element, 'name')), ordinal },
    description: getChildText(element, 'description'),
    data: [],
    time: readTime(element) ?? container.time,
    container,
    points: [],
    lines: [],
    otherGeometryCount: 0,
  };
  collectGeometries(element, placemark);
  for (const child of element.children) {
    if (child.name === 'extendeddata') collectData(child, placemark.data);
  }
  return placemark;
}

function readTime(feature: XmlElement): TimeText | null {
  const element = getChild(feature, 'timestamp') ?? getChild(feature, 'timespan');
  if (!element) return null;
  const begin = getChildText(element, 'when') || getChildText(element, 'begin');
  const end = getChildText(element, 'end');
  return begin || end ? { begin, end } : null;
}

function collectGeometries(parent: XmlElement, placemark: Placemark): void {
  for (const child of parent.children) {
    const { name } = child;
    if (name === 'point') placemark.points.push(child);
    else if (name === 'linestring' || name === 'track') placemark.lines.push(child);
    else if (name === 'multigeometry' || name === 'multitrack') collectGeometries(child, placemark);
    else if (OTHER_GEOMETRY_NAMES.has(name)) placemark.otherGeometryCount += 1;
  }
}

function collectData(parent: XmlElement, entries: DataEntry[]): void {
  for (const child of parent.children) {
    const key = child.attributes?.name ?? child.name;
    if (child.children.length === 0) {
      entries.push({ key, displayName: '', value: child.text.trim() });
    } else if (child.name === 'data') {
      const displayName = getChildText(child, 'displayname');
      entries.push({ key, displayName, value: getChildText(child, 'value') });
    } else {
      collectData(child, entries);
    }
  }
}

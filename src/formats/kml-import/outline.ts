import { AppError } from '@/domain/app-error';
import type { TaskMonitor } from '@/domain/task-monitor';

import { getLocalName } from './xml-element';
import { scanXml } from './xml-scanner';

const CONTAINER_NAMES = new Set(['document', 'folder']);
const ROOT_NAMES = new Set(['kml', 'placemark', ...CONTAINER_NAMES]);
const CONTAINER_PROPERTY_NAMES = new Set(['name', 'timestamp', 'timespan']);
const SKIPPED_FEATURE_NAMES = new Set([
  'groundoverlay',
  'networklink',
  'photooverlay',
  'screenoverlay',
  'tour',
]);

/** The indexes of an element's first character and of the one after its last. */
export interface ElementRange {
  startIndex: number;
  endIndex: number;
}

/** A Document or a Folder. */
export interface ContainerOutline {
  parent: ContainerOutline | null;
  depth: number;
  /** Its name and time elements. */
  properties: ElementRange[];
}

export interface PlacemarkOutline extends ElementRange {
  container: ContainerOutline | null;
}

export interface KmlOutline {
  placemarks: PlacemarkOutline[];
  /** Overlays, network links and tours. */
  skippedFeatureCount: number;
}

/** Locates the placemarks of `xml`, so that they can be parsed a few at a time. */
export async function outlineKml(xml: string, monitor: TaskMonitor): Promise<KmlOutline> {
  const outline: KmlOutline = { placemarks: [], skippedFeatureCount: 0 };
  let container: ContainerOutline | null = null;
  /** The open placemark or container property. Its descendants are left to the parser. */
  let capture: { name: string; depth: number; startIndex: number } | null = null;

  function onOpen(tagName: string, depth: number, tagEndIndex: number): void {
    if (capture) return;
    const name = getLocalName(tagName);
    if (depth === 0 && !ROOT_NAMES.has(name)) throw new AppError('import.notKml');
    const isProperty = container?.depth === depth - 1 && CONTAINER_PROPERTY_NAMES.has(name);
    if (name === 'placemark' || isProperty) {
      capture = { name, depth, startIndex: xml.lastIndexOf('<', tagEndIndex - 1) };
    } else if (CONTAINER_NAMES.has(name)) {
      container = { parent: container, depth, properties: [] };
    } else if (SKIPPED_FEATURE_NAMES.has(name)) {
      outline.skippedFeatureCount += 1;
    }
  }

  function onClose(_tagName: string, depth: number, endIndex: number): void {
    if (capture?.depth === depth) {
      const { name, startIndex } = capture;
      if (name === 'placemark') outline.placemarks.push({ container, startIndex, endIndex });
      else container?.properties.push({ startIndex, endIndex });
      capture = null;
    } else if (container?.depth === depth) {
      container = container.parent;
    }
  }

  await scanXml(xml, { onOpen, onClose }, monitor);
  return outline;
}

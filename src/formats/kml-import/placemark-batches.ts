import type { ContainerOutline, ElementRange, PlacemarkOutline } from './outline';
import {
  readContainer,
  readPlacemark,
  ROOT_CONTAINER,
  type Container,
  type Placemark,
} from './placemark';
import { parseElements, type XmlElement } from './xml-element';
import { createMalformedError } from './xml-scanner';

/** Parsing this much XML blocks the JavaScript thread for about 20 ms without a JIT. */
const BATCH_LENGTH = 24_000;

/** Parses placemarks lazily, in document order, so that only one batch's tree is in memory. */
export function* parsePlacemarkBatches(
  xml: string,
  outlines: readonly PlacemarkOutline[],
): Generator<Placemark[]> {
  const containers = new Map<ContainerOutline, Container>();
  let ordinal = 0;

  function getContainer(outline: ContainerOutline | null): Container {
    if (!outline) return ROOT_CONTAINER;
    let container = containers.get(outline);
    if (!container) {
      const children = parseRanges(xml, outline.properties);
      const element = { name: 'folder', attributes: undefined, children, text: '' };
      container = readContainer(element, getContainer(outline.parent));
      containers.set(outline, container);
    }
    return container;
  }

  for (const batch of splitIntoBatches(outlines)) {
    yield parseRanges(xml, batch).map((element, index) => {
      ordinal += 1;
      return readPlacemark(element, getContainer(batch[index]?.container ?? null), ordinal);
    });
  }
}

function* splitIntoBatches(outlines: readonly PlacemarkOutline[]): Generator<PlacemarkOutline[]> {
  let batch: PlacemarkOutline[] = [];
  let batchLength = 0;
  for (const outline of outlines) {
    batch.push(outline);
    batchLength += outline.endIndex - outline.startIndex;
    if (batchLength >= BATCH_LENGTH) {
      yield batch;
      batch = [];
      batchLength = 0;
    }
  }
  if (batch.length > 0) yield batch;
}

function parseRanges(xml: string, ranges: readonly ElementRange[]): XmlElement[] {
  try {
    return parseElements(ranges.map(({ startIndex, endIndex }) => xml.slice(startIndex, endIndex)));
  } catch {
    // XMLParser refuses names such as "__proto__", which the scanner accepts.
    throw createMalformedError(xml, ranges[0]?.startIndex ?? 0);
  }
}
